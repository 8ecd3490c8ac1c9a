import { MINUTE_MS, SIGN_IN } from "@townmend/core";

export const WELCOME = {
  title: "Welcome",
  tagline: "See it. Send it. Get it mended.",
  steps: [
    { icon: "photo-camera", text: "Photograph a problem in the street." },
    { icon: "near-me", text: "It goes to the municipality responsible." },
    { icon: "task-alt", text: "Follow the repair and earn points." },
  ],
  continueWithAccount: "Continue with account",
  browse: "Browse reports",
  signInTitle: "Sign in",
  signInToReport: "Sign in to report a problem",
  emailLabel: "E-mail address",
  emailHint: "We mail you a code, so there is no password. New here? This makes your account.",
  sendCode: "Send code",
  codeTitle: "Check your mail",
  codeLabel: "Sign-in code",
  codeHint: (email: string): string =>
    `Enter the ${SIGN_IN.codeDigits} digits we sent to ${email}. They work for ${SIGN_IN.codeLifetimeMs / MINUTE_MS} minutes.`,
  signIn: "Sign in",
  resend: "Send a new code",
  resent: "A new code is on its way.",
  otherAddress: "Use another address",
  sessionEnded: "Your session has ended. Sign in again; unsent reports are kept.",
} as const;
