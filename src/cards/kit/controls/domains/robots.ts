import { supports, type EntityState } from '@/home-assistant/entity';
import type { Choice } from '../choices';
import type { Command, Commands } from '../commands';
import { modeChoice } from './climate';

export const VACUUM_FAN_SPEED: Choice = modeChoice('fan_speed', 32, 'fan_speed_list');

/** What a card that lists no commands shows. */
export const USUAL_ROBOT_COMMANDS = ['start_pause', 'return_home', 'dock'];

const PAUSE: Command = {
  icon: 'pause',
  phrase: 'control.do.pause',
  service: 'pause',
  becomes: { state: 'paused' },
};

function startOrPause(robot: EntityState, start: Command, working: string, pauseBit: number): Command {
  const isWorking = robot.state === working;
  if (isWorking && supports(robot, pauseBit)) return PAUSE;
  return { ...start, enabled: !isWorking, becomes: { state: working } };
}

function stop(robot: EntityState): Command {
  return {
    icon: 'stop',
    phrase: 'control.do.stop',
    service: 'stop',
    supported: supports(robot, 8),
    enabled: !['docked', 'idle', 'off'].includes(robot.state),
    becomes: { state: 'idle' },
  };
}

function dock(robot: EntityState, service: string, bit: number): Command {
  return {
    icon: 'home-import-outline',
    phrase: 'control.do.dock',
    service,
    supported: supports(robot, bit),
    enabled: robot.state !== 'returning',
    becomes: robot.state === 'docked' ? undefined : { state: 'returning' },
  };
}

const START = { icon: 'play', phrase: 'control.do.start' } as const;

export function vacuumCommands(vacuum: EntityState): Commands {
  const start = { ...START, service: 'start', supported: supports(vacuum, 8192) };
  return {
    start_pause: startOrPause(vacuum, start, 'cleaning', 4),
    stop: stop(vacuum),
    clean_spot: {
      icon: 'target-variant',
      phrase: 'control.do.cleanSpot',
      service: 'clean_spot',
      supported: supports(vacuum, 1024),
      becomes: { state: 'cleaning' },
    },
    locate: {
      icon: 'map-marker',
      phrase: 'control.do.locate',
      service: 'locate',
      supported: supports(vacuum, 512),
    },
    return_home: dock(vacuum, 'return_to_base', 16),
  };
}

export function mowerCommands(mower: EntityState): Commands {
  const start = { ...START, service: 'start_mowing', supported: supports(mower, 1) };
  return {
    start_pause: startOrPause(mower, start, 'mowing', 2),
    stop: stop(mower),
    dock: { ...dock(mower, 'dock', 4), enabled: mower.state !== 'docked' },
  };
}
