function* choices(count, size, from = 0) {
  if (size === 0) yield [];
  for (let first = from; size > 0 && first <= count - size; first++) {
    for (const others of choices(count, size - 1, first + 1))
      yield [first, ...others];
  }
}

/**
 * The irreducible factors of `whole`, from the `parts` that an image of it splits
 * into. `split(whole, someParts)` gives `{factor, rest}` if they make a true factor.
 */
export function* recombine(whole, parts, split, smallest = 1) {
  for (let size = smallest; 2 * size <= parts.length; size++) {
    for (const chosen of choices(parts.length, size)) {
      const found = split(
        whole,
        chosen.map((at) => parts[at]),
      );
      if (found) {
        const others = parts.filter((_, at) => !chosen.includes(at));
        return [
          found.factor,
          ...(yield* recombine(found.rest, others, split, size)),
        ];
      }
      yield;
    }
  }
  return [whole];
}
