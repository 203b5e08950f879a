import { z } from "zod";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

const email = z
  .string()
  .trim()
  .min(1, "Enter your email.")
  .regex(/^\S+@\S+$/, "Enter an email like name@college.edu.");
const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({
  email,
  password: z.string().min(1, "Enter your password."),
});
export type SignInValues = z.infer<typeof signInSchema>;

export const setPasswordSchema = z.object({
  email,
  setupCode: z.string().trim().min(1, "Enter your code."),
  password: newPassword,
});
export type SetPasswordValues = z.infer<typeof setPasswordSchema>;

export const forgotPasswordSchema = z.object({ email });
export type ForgotPasswordValues = z.infer<typeof forgotPasswordSchema>;

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, "Enter your current password."),
  newPassword,
});
export type ChangePasswordValues = z.infer<typeof changePasswordSchema>;
