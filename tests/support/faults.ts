import { onPhoneReset } from './phone';

let plan = null;
onPhoneReset(() => (plan = null));

/** The stand-ins call this before each native call that reads a file or changes anything. */
export const reachStep = (name) => {
  if (!plan) return;
  plan.steps.push(name);
  const { steps, at, isKill } = plan;
  if (isKill ? steps.length > at : steps.length === at + 1) throw new Error('Injected fault');
};

/**
 * Runs work with its step number `at` failing. After a kill no later step has any effect either.
 * Returns the steps that were reached, and what the work threw.
 */
export const runWithFault = async ({ at = Infinity, isKill = false }, work) => {
  const steps = [];
  plan = { steps, at, isKill };
  const error = await work().then(
    () => null,
    (thrown) => thrown
  );
  plan = null;
  return { steps, error };
};
