export function HoldMediaSection(_props: { holdId: string }): null {
  return null;
}
