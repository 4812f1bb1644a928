/** Without the primary tone, whose tint is also a selected chip's. */
const AVATAR_TONES = ['blue', 'amber', 'violet', 'pink'] as const;
type AvatarTone = (typeof AVATAR_TONES)[number];

const CHECKSUM_MODULUS = 1009;

export function getInitials(name: string, maxCount: number): string {
  const words = name.trim().split(/\s+/).slice(0, maxCount);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** Depends on `name` alone, so that a person looks the same in the app and on the site. */
export function getAvatarTone(name: string): AvatarTone {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 2 + character.charCodeAt(0)) % CHECKSUM_MODULUS,
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'blue';
}
