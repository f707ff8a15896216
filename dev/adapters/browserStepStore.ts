import type { StepStore } from '@/services/steps/stepStore';

import './systemDialog.css';

// 'granted', 'denied', 'notInstalled' or 'unsupported'. While it is absent, the prompt has not been shown.
const ACCESS_KEY = 'preview.stepAccess';
const SAMPLE_STEP_COUNTS = [6214, 9120, 5436, 8305, 6988, 12_382, 7639];

function showAccessDialog(title: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.innerHTML = `
    <form method="dialog">
      <h2>${title}</h2>
      <p>Allow Waxwing to read your steps?</p>
      <button value="granted">Allow</button>
      <button value="denied">Don’t allow</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) =>
    dialog.addEventListener('close', () => {
      if (dialog.returnValue) sessionStorage.setItem(ACCESS_KEY, dialog.returnValue);
      dialog.remove();
      resolve();
    }),
  );
}

/** A health store with one week of sample counts. Dialogs replace the system prompt and the Settings app. */
export const browserStepStore: StepStore = {
  name: 'appleHealth',
  async getAvailability() {
    const access = sessionStorage.getItem(ACCESS_KEY);
    return access === 'notInstalled' || access === 'unsupported' ? access : 'available';
  },
  async requestAccess() {
    if (!sessionStorage.getItem(ACCESS_KEY)) await showAccessDialog('Health access');
  },
  async readDailySteps(dayStarts) {
    return sessionStorage.getItem(ACCESS_KEY) === 'granted' ? SAMPLE_STEP_COUNTS.slice(-dayStarts.length) : null;
  },
  openSettings: () => showAccessDialog('Settings'),
};
