import type { en } from '../en';
import type { Translation } from '../translation';

import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { composer } from './composer';
import { controls } from './controls';
import { days } from './days';
import { deletion, deletionErrors } from './deletion';
import { drafts, draftsErrors } from './drafts';
import { friends, friendsErrors } from './friends';
import { gallery, galleryErrors } from './gallery';
import { goods, goodsErrors } from './goods';
import { handwriting } from './handwriting';
import { intimate, intimateErrors } from './intimate';
import { legal } from './legal';
import { letter } from './letter';
import { mailbox } from './mailbox';
import { media, mediaErrors } from './media';
import { moderation, moderationErrors } from './moderation';
import { money, moneyErrors } from './money';
import { notifications } from './notifications';
import { profile } from './profile';
import { rooms, roomsErrors } from './rooms';
import { settings } from './settings';
import { sharing, sharingErrors } from './sharing';
import { stationery } from './stationery';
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
    ...deletionErrors,
    ...draftsErrors,
    ...friendsErrors,
    ...galleryErrors,
    ...goodsErrors,
    ...intimateErrors,
    ...mediaErrors,
    ...moderationErrors,
    ...moneyErrors,
    ...roomsErrors,
    ...sharingErrors,
    ...stepsErrors,
    ...worriesErrors,
  },
};
