import { expect, test } from 'vitest';
import { emailSchema } from './credentials.ts';
import { hasProfile } from './profile.ts';

test('a profile needs all four answers', () => {
  const profile = {
    nickname: 'A',
    birthYear: 1990,
    sex: 'm',
    homeArea: { lat: 0, lng: 0 },
  } as const;
  expect(hasProfile(profile)).toBe(true);
  for (const field of Object.keys(profile))
    expect(hasProfile({ ...profile, [field]: null })).toBe(false);
});

test('an email loses its case and stray spaces', () => {
  expect(emailSchema.parse(' Ann+Run@Example.COM\n')).toBe(
    'ann+run@example.com',
  );
});

test.each([
  '',
  'ann',
  'ann@',
  'a b@example.com',
  'a\0@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is not an email', text =>
  expect(emailSchema.safeParse(text).success).toBe(false),
);
