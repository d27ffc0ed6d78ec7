import { limits } from '../limits';
import { standardEmail } from './email';

export interface PasswordCheck {
  label: string;
  met: boolean;
}

export function passwordChecklist(password: string, email: string): PasswordCheck[] {
  const address = standardEmail(email);
  const composed = password.normalize('NFC');
  return [
    {
      label: `At least ${limits.passwordMin} characters`,
      met: Array.from(composed).length >= limits.passwordMin,
    },
    { label: 'Upper and lower case', met: /\p{Lu}/u.test(composed) && /\p{Ll}/u.test(composed) },
    { label: 'A digit', met: /\p{Nd}/u.test(composed) },
    { label: 'A symbol', met: /[\p{P}\p{S}]/u.test(composed) },
    {
      label: 'Not the same as your email',
      met: address === '' || standardEmail(password) !== address,
    },
  ];
}

/** A sentence naming every unmet rule, or null for a password that may be used. */
export function passwordProblem(password: string, email: string): string | null {
  const unmet = passwordChecklist(password, email).filter((check) => !check.met);
  if (unmet.length === 0) return null;
  return `Choose a stronger password: ${unmet.map((check) => check.label.toLowerCase()).join(', ')}`;
}
