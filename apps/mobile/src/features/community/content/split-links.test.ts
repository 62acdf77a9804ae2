import { describe, expect, it } from 'vitest';
import { splitLinks } from './split-links';

describe('splitLinks', () => {
  it.each([
    ['See https://shop.example/sofa?id=1.', 'https://shop.example/sofa?id=1', 'shop.example'],
    ['see shop.example.sg/p/12.', 'https://shop.example.sg/p/12', 'shop.example.sg'],
    ['请看example.com，谢谢', 'https://example.com/', 'example.com'],
    ['Sign up: example.gle/Ab1', 'https://example.gle/Ab1', 'example.gle'],
    ['(www.Shop.example/a)', 'https://www.shop.example/a', 'www.shop.example'],
    ['请看https://shop.example/a，谢谢', 'https://shop.example/a', 'shop.example'],
    [
      'https://bank.example@other.example/pay',
      'https://bank.example@other.example/pay',
      'other.example',
    ],
    [
      'http://bank.example.other.example',
      'http://bank.example.other.example/',
      'bank.example.other.example',
    ],
  ])('finds the link and its host in %s', (text, url, host) => {
    const segments = splitLinks(text);
    expect(segments.flatMap(({ link }) => link ?? [])).toEqual([{ url, host }]);
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });

  it.each([
    'S$19.99 or so',
    'ok.me too',
    'Thanks.Come by later',
    'mei.sg@mail.example.com',
    'ex\u0430mple.com/pay',
    'tel:61234567',
    'serambi://passes',
    'https://',
    'https://b\u0430nk.example',
    'http://a.example:port',
  ])('leaves %s as plain text', (text) => {
    expect(splitLinks(text)).toEqual([{ offset: 0, text }]);
  });
});
