export function EditClimbScreen(): null {
  return null;
}
