import type { en } from '../en';
import type { Translation } from '../translation';

import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { composer, composerErrors } from './composer';
import { controls, controlsErrors } from './controls';
import { days, daysErrors } from './days';
import { deletion, deletionErrors } from './deletion';
import { drafts, draftsErrors } from './drafts';
import { friends, friendsErrors } from './friends';
import { gallery, galleryErrors } from './gallery';
import { goods, goodsErrors } from './goods';
import { handwriting, handwritingErrors } from './handwriting';
import { intimate, intimateErrors } from './intimate';
import { legal, legalErrors } from './legal';
import { letter, letterErrors } from './letter';
import { mailbox, mailboxErrors } from './mailbox';
import { media, mediaErrors } from './media';
import { moderation, moderationErrors } from './moderation';
import { money, moneyErrors } from './money';
import { notifications, notificationsErrors } from './notifications';
import { profile, profileErrors } from './profile';
import { rooms, roomsErrors } from './rooms';
import { settings, settingsErrors } from './settings';
import { sharing, sharingErrors } from './sharing';
import { stationery, stationeryErrors } from './stationery';
import { steps, stepsErrors } from './steps';
import { worries, worriesErrors } from './worries';

export const zh: Translation<typeof en> = {
  auth,
  common,
  composer,
  controls,
  days,
  deletion,
  drafts,
  friends,
  gallery,
  goods,
  handwriting,
  intimate,
  legal,
  letter,
  mailbox,
  media,
  moderation,
  money,
  notifications,
  profile,
  rooms,
  settings,
  sharing,
  stationery,
  steps,
  worries,
  errors: {
    ...authErrors,
    ...commonErrors,
    ...composerErrors,
    ...controlsErrors,
    ...daysErrors,
    ...deletionErrors,
    ...draftsErrors,
    ...friendsErrors,
    ...galleryErrors,
    ...goodsErrors,
    ...handwritingErrors,
    ...intimateErrors,
    ...legalErrors,
    ...letterErrors,
    ...mailboxErrors,
    ...mediaErrors,
    ...moderationErrors,
    ...moneyErrors,
    ...notificationsErrors,
    ...profileErrors,
    ...roomsErrors,
    ...settingsErrors,
    ...sharingErrors,
    ...stationeryErrors,
    ...stepsErrors,
    ...worriesErrors,
  },
};
