import account from './en/account.json';
import common from './en/common.json';
import create from './en/create.json';
import editor from './en/editor.json';
import failure from './en/failure.json';
import handsFree from './en/handsFree.json';
import importing from './en/import.json';
import library from './en/library.json';
import problem from './en/problem.json';
import run from './en/run.json';
import settings from './en/settings.json';
import share from './en/share.json';
import sync from './en/sync.json';
import timing from './en/timing.json';
import views from './en/views.json';

export const en = {
  account,
  common,
  create,
  editor,
  failure,
  handsFree,
  import: importing,
  library,
  problem,
  run,
  settings,
  share,
  sync,
  timing,
  views,
};
