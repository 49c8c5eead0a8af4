import type { Role, SignInInput } from '@/types/models';

const password = 'snagline-dev';

/** One login per role in the sample organisation that the development server seeds. */
export const SAMPLE_LOGINS: Record<Role, SignInInput> = {
  supervisor: { email: 'sam@example.com', password },
  technician: { email: 'dana@example.com', password },
  reporter: { email: 'lee@example.com', password },
};
