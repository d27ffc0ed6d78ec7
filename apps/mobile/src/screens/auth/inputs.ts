const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInput = {
  ...verbatim,
  label: 'Email',
  placeholder: 'you@example.org',
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const currentPasswordInput = {
  ...verbatim,
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const newPasswordInput = { ...currentPasswordInput, autoComplete: 'new-password' } as const;
