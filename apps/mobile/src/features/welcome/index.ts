export function WelcomeScreen(): null {
  return null;
}

export function RecoveryCodeScreen(): null {
  return null;
}
