import { z } from 'zod';
import { limits } from '../limits';
import { standardEmail } from '../rules/email';
import { passwordProblem } from '../rules/password';
import type { Endpoints } from './endpoint';
import { id, requiredLine, requiredText, trimmedText, verbatimText } from './fields';
import { Person } from './people';

const email = z
  .string('Enter your email address')
  .overwrite(standardEmail)
  .max(254, 'That email address is too long')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter a valid email address' }));
const password = verbatimText('The password', limits.passwordMax).min(1, 'Enter your password');
const mailToken = requiredText('The link', 200);
const credentials = z.object({ email, password });

/** The age rule needs a clock, so each end applies `isAdult` after this. */
export const SignUpForm = z
  .object({
    email,
    password,
    display_name: requiredLine('Your name', limits.displayName),
    birth_date: z.iso
      .date('Enter a real date of birth')
      .refine((date) => date >= '1900', 'Enter a real date of birth'),
    adult_confirmed: z
      .boolean('Confirm that you are 18 or older')
      .refine(Boolean, 'Confirm that you are 18 or older'),
    /** How far the person's clock is ahead of UTC, which decides what day it is for them. */
    utc_offset_minutes: z
      .int()
      .min(-12 * 60)
      .max(14 * 60)
      .optional(),
    invite_code: trimmedText('The invite code', 500).nullish(),
  })
  .superRefine((form, context) => {
    const message = passwordProblem(form.password, form.email);
    if (message) context.addIssue({ code: 'custom', path: ['password'], message });
  });

export const Me = Person.extend({
  bio: z.string(),
  email: z.string(),
  birth_date: z.string(),
  blocked_user_ids: z.array(id),
  /** The server always gives it. A session that 0.1.0 stored does not. */
  link_previews: z.boolean().optional(),
});
export type Me = z.infer<typeof Me>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Sign up and get a verification mail',
    public: true,
    rate: 'mail',
    body: SignUpForm,
    status: 202,
  },
  resendVerification: {
    method: 'POST',
    path: '/auth/verify/resend',
    summary: 'Mail a new link for the sign-up that was made with this password',
    public: true,
    rate: 'mail',
    body: credentials,
    status: 202,
  },
  verifyEmail: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Verify an address with the mailed token',
    public: true,
    rate: 'credentials',
    body: z.object({ token: mailToken }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Start a session',
    public: true,
    rate: 'credentials',
    body: credentials,
    response: z.object({ token: z.string(), user: Me, deletion_cancelled: z.boolean() }),
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a password reset link',
    public: true,
    rate: 'mail',
    body: z.object({ email }),
    status: 202,
  },
  inspectReset: {
    method: 'POST',
    path: '/auth/reset/inspect',
    summary: 'The address that a reset token belongs to, without using the token up',
    public: true,
    rate: 'credentials',
    body: z.object({ token: mailToken }),
    response: z.object({ email: z.string() }),
  },
  confirmReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with the mailed token',
    public: true,
    rate: 'credentials',
    body: z.object({ token: mailToken, password }),
  },
  signOut: { method: 'POST', path: '/auth/signout', summary: 'End this session' },
  signOutEverywhere: { method: 'POST', path: '/auth/signout-all', summary: 'End every session' },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "The caller's account",
    response: Me,
    topics: ['me', 'blocks'],
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Edit the caller's profile, or turn their link previews off or on",
    body: z
      .object({
        display_name: requiredLine('Your name', limits.displayName),
        bio: trimmedText('Your bio', limits.bio),
        avatar_id: id.nullable(),
        link_previews: z.boolean(),
      })
      .partial(),
    response: Me,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password and end the other sessions',
    rate: 'credentials',
    body: z.object({ current_password: password, password }),
  },
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Sign out everywhere and erase the account in 30 days',
    rate: 'credentials',
    body: z.object({ password }),
  },
} as const satisfies Endpoints;
