import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { calls } from './calls';
import { common } from './common';
import { community } from './community';
import { doors } from './doors';
import { home } from './home';
import { market } from './market';
import { messages } from './messages';
import { more } from './more';
import { notices } from './notices';
import { passes } from './passes';
import { recommendations } from './recommendations';
import { widgets } from './widgets';

export const ms = {
  common,
  account,
  activity,
  auth,
  calls,
  community,
  doors,
  home,
  market,
  messages,
  more,
  notices,
  passes,
  recommendations,
  widgets,
};
