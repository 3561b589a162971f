export interface TestLogin {
  subject: string;
  name: string;
}

/** Accounts for which the stand-in issuer signs ID tokens. `npm run dev` grants the role. */
export const testLogins = {
  resident: { subject: 'test-resident', name: 'Test Resident' },
  owner: { subject: 'test-owner', name: 'Test Owner' },
  moderator: { subject: 'test-moderator', name: 'Test Moderator' },
} satisfies Record<string, TestLogin>;
