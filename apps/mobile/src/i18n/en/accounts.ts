export const accounts = {
  tagline: 'Every load, from plant to pour.',
  email: 'Email',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  signIn: 'Sign in',
} as const;
