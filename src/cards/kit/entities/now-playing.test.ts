import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { mediaTitle } from './now-playing';

test.each([
  ['AC/DC live', 'AC/DC live'],
  ['song.mp3?authSig=abc', 'song.mp3'],
  ['http://home.example/media/My%20song.mp3?authSig=abc', 'My song.mp3'],
  ['https://home.example/100%.mp3', '100%.mp3'],
])('the title %s is shown as %s', (media_title, shown) => {
  expect(mediaTitle(testEntity('media_player.radio', 'playing', { media_title }))).toBe(shown);
});
