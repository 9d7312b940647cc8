/** Returns the fields of `current` that differ from `initial`: what a form sends. */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  current: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([key, value]) => initial[key as keyof Fields] !== value,
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
