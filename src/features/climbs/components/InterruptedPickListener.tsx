export function InterruptedPickListener(): null {
  return null;
}
