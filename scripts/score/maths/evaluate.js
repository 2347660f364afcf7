const STATUSES = {
  undefined: 'undefined',
  overflow: 'overflow',
  divergent: 'diverges',
};

export const evaluate = {
  target: 0.99,
  check({status, value}, {expect}) {
    const isClaim = status === 'ok' || Object.values(STATUSES).includes(status);
    if (!isClaim) return 'none';
    if (expect.error || status !== 'ok')
      return status === STATUSES[expect.error] ? 'right' : 'wrong';
    const gap = Math.hypot(
      value[0] - expect.value[0],
      value[1] - expect.value[1],
    );
    return gap <= expect.tol * (Math.hypot(...expect.value) || 1)
      ? 'right'
      : 'wrong';
  },
};
