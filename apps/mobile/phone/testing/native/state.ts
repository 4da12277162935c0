const resets = [];

/** A part of the phone that tests read and set. Each test finds it as on a new phone. */
export function phoneState(fresh) {
  const state = fresh();
  resets.push(() => Object.assign(state, fresh()));
  return state;
}

export function resetPhone() {
  for (const reset of resets) reset();
}

/** `answer` is what the pilot says when the system asks. */
export const unasked = () => ({ status: 'undetermined', answer: 'granted' });

export function permissionReply({ status }) {
  const granted = status === 'granted';
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never' };
}

export function askPermission(permission) {
  if (permission.status === 'undetermined') permission.status = permission.answer;
  return permissionReply(permission);
}

/** Stands for a sheet of the system's, which stays up for a moment and refuses a second. */
export function systemSheet(refusal) {
  const sheet = phoneState(() => ({ open: false }));
  return async (refusesSecond) => {
    if (sheet.open && refusesSecond) throw new Error(refusal);
    sheet.open = true;
    await new Promise((resolve) => setTimeout(resolve, 50));
    sheet.open = false;
  };
}
