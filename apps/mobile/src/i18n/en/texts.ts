import { accounts } from './accounts';
import { board } from './board';
import { certificates } from './certificates';
import { company } from './company';
import { customerOrders } from './customer-orders';
import { driver } from './driver';
import { imports } from './imports';
import { loads } from './loads';
import { masterData } from './master-data';
import { messages } from './messages';
import { notifications } from './notifications';
import { orders } from './orders';
import { quality } from './quality';
import { reports } from './reports';
import { tickets } from './tickets';
import { tracking } from './tracking';
import { tripStatuses } from './trip-statuses';
import { users } from './users';
import { common, form, format, loadStates, menu, orderStates, roles, units } from './common';
import { commonErrorReasons, errorCodes } from './errors';
import { sharing } from './sharing';
import { sync } from './sync';

const topics = {
  accounts,
  board,
  certificates,
  company,
  customerOrders,
  driver,
  imports,
  loads,
  masterData,
  messages,
  notifications,
  orders,
  quality,
  reports,
  sharing,
  sync,
  tickets,
  tracking,
  tripStatuses,
  users,
};

/** A topic lists the texts for its API errors under `errorReasons`, by `details.reason`. */
const topicErrorReasons = Object.values(topics).map((topic) => ('errorReasons' in topic ? topic.errorReasons : {}));
const errorReasons: typeof commonErrorReasons = Object.assign({}, commonErrorReasons, ...topicErrorReasons);

export const englishTexts = {
  common,
  form,
  format,
  loadStates,
  menu,
  orderStates,
  roles,
  units,
  errorCodes,
  errorReasons,
  ...topics,
};
