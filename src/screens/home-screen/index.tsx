import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

// A phone has a home screen of its own. Only the browser's twin of this file brings the page in.

export function HomeScreen(): ReactElement {
  return <Redirect href="/" />;
}

export function HomeScreenAction(): ReactElement | null {
  return null;
}
