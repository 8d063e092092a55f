import { supports } from '@/home-assistant/entity';
import { commandButton } from '../commands';
import type { ButtonsModel } from '../model';
import { serverButton, type Subject } from '../subject';

/** `backup` is `yes`, `no` or `ask`, which takes the server's dialog. */
export function updateButtons(subject: Subject, backup?: string): ButtonsModel | undefined {
  const { entity } = subject;
  if (!supports(entity, 1)) return undefined;
  const { in_progress: isInstalling, latest_version: latest, skipped_version: skipped } = entity.attributes;
  const isOffered = entity.state === 'on' && !isInstalling;
  const canBackUp = supports(entity, 8);
  const icon = 'cellphone-arrow-down';
  const skip = commandButton(subject, {
    icon: 'cancel',
    phrase: 'control.do.skip',
    service: 'skip',
    enabled: isOffered,
    becomes: { state: 'off' },
  });
  const install = commandButton(subject, {
    icon,
    phrase: 'control.do.install',
    service: 'install',
    data: { backup: canBackUp && backup === 'yes' },
    enabled: isOffered || (!isInstalling && !!latest && skipped === latest),
    becomes: { attributes: { in_progress: true } },
  });
  const asks = install.tap && canBackUp && backup === 'ask';
  return { kind: 'buttons', buttons: [skip, asks ? serverButton(subject, '', icon) : install] };
}
