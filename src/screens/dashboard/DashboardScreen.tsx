import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '../parts/NotFoundScreen';
import { DemoDashboard } from './DemoDashboard';
import { destinationOf, type DashboardLink } from './destination';
import { OutsideLink } from './OutsideLink';
import { ServerDashboard } from './ServerDashboard';

/** Where a tap on a card leads. Anyone can send its link, so it shows things and never acts. */
export function DashboardScreen({ onClose, ...link }: DashboardLink & { onClose: () => void }): ReactElement {
  const [destination, setDestination] = useState(() => destinationOf(link));
  const [attempt, setAttempt] = useState(0);

  function startAgain(): void {
    setDestination(destinationOf(link));
    setAttempt(attempt + 1);
  }

  switch (destination.kind) {
    case 'none':
      return <NotFoundScreen onClose={onClose} />;
    case 'demo':
      return (
        <DemoDashboard
          title={destination.account.name}
          widgetId={link.widgetId}
          view={link.view}
          onClose={onClose}
        />
      );
    case 'server':
      return <ServerDashboard key={attempt} {...destination} onRetry={startAgain} onClose={onClose} />;
    case 'outside':
      return <OutsideLink url={destination.url} onClose={onClose} />;
  }
}
