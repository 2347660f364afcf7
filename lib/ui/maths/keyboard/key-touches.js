const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 60;

/**
 * Presses a key as each finger lands. Pressables would lose a tap that begins
 * before the last one ends, since React Native has one responder at a time.
 */
export function createKeyTouches(showPressed) {
  const held = new Map();
  let grid;

  const show = () => showPressed([...held.values()].map(({key}) => key));

  function press(touch, pause) {
    grid.onPress(touch.key);
    if (touch.key.repeats) {
      touch.timer = setTimeout(() => press(touch, REPEAT_EVERY_MS), pause);
    }
  }

  function release(ids) {
    for (const id of ids) {
      clearTimeout(held.get(id)?.timer);
      held.delete(id);
    }
    show();
  }

  return {
    follow(latest) {
      grid = latest;
    },
    activate: (key) => grid.onPress(key),
    land({changedTouches}) {
      for (const {id, x, y} of changedTouches) {
        const key = grid.keyAt({x, y});
        if (!key || key.disabled || held.has(id)) continue;
        held.set(id, {key});
        press(held.get(id), REPEAT_AFTER_MS);
      }
      show();
    },
    lift: ({changedTouches}) => release(changedTouches.map(({id}) => id)),
    liftAll: () => release([...held.keys()]),
  };
}
