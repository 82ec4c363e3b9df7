// iOS's user defaults. They lie outside Documents, so a direct copy to a new phone takes them.
import { onPhoneReset } from '../support/phone';

const settings = {};
onPhoneReset(() => Object.keys(settings).forEach((key) => delete settings[key]));

export default {
  getConstants: () => ({ settings }),
  setValues: (values) => Object.assign(settings, values)
};
