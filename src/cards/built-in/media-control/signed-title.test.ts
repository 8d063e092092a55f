import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';

const entity = 'media_player.den';
const media_title = 'http://home.invalid/media/Rain%20song.mp3?authSig=secret';

test.each([
  { type: 'media-control' },
  { type: 'custom:bubble-card', card_type: 'media-player' },
  { type: 'custom:mushroom-media-player-card', use_media_info: true },
  { type: 'custom:mini-media-player' },
])('$type names the file that is playing, without its signature', (config) => {
  const entities = [testEntity(entity, 'playing', { media_title })];
  const words = shown({ ...config, entity }, { entities }).texts.join();
  expect(words).toContain('Rain song.mp3');
  expect(words).not.toContain('secret');
});
