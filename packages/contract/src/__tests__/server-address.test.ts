import { describe, expect, it } from 'vitest';
import { serverAddressSchema } from '../server-address';

describe('serverAddressSchema', () => {
  it.each([
    ['chats.example.com', 'https://chats.example.com'],
    ['  HTTPS://Chats.Example.com/ ', 'https://chats.example.com'],
    ['https://chats.example.com:8443/app/search?q=x', 'https://chats.example.com:8443'],
    ['http://localhost:8787', 'http://localhost:8787'],
    ['http://127.0.0.1:8787/app/', 'http://127.0.0.1:8787'],
    ['http://[::1]:8787', 'http://[::1]:8787'],
  ])('reads %s as %s', (typed, address) => {
    expect(serverAddressSchema.parse(typed)).toBe(address);
  });

  it.each([
    ['http://chats.example.com', /must start with https/],
    ['http://localhost.example.com', /must start with https/],
    ['http://127.0.0.1.example.com', /must start with https/],
    ['http://localhost@example.com', /Enter an address/],
    ['ftp://chats.example.com', /Enter an address/],
    ['two words', /Enter an address/],
    ['', /Enter an address/],
  ])('refuses %s', (typed, message) => {
    expect(serverAddressSchema.safeParse(typed).error.issues[0].message).toMatch(message);
  });
});
