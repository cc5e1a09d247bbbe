export function ShareClimbSheet(_props: { onClose: () => void }): null {
  return null;
}
