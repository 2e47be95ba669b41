import { sum, times } from '../../engine/lists.js';
import { addDays, dayNumberOf } from '../../play/dates.js';
import { bundledDaily, ladderPuzzle } from '../../play/bundled.js';
import { coursesOf, difficultiesOf } from '../../play/courses.js';
import { dailyPlan } from '../../play/daily.js';

export const DAILY_YEARS = [2027, 2028, 2029];

export const datesOf = (year) =>
  times(dayNumberOf(`${year + 1}-01-01`) - dayNumberOf(`${year}-01-01`), (day) => addDays(`${year}-01-01`, day));

export const levelsOf = (type, course) =>
  difficultiesOf(course).map((_, index) => ladderPuzzle(type, index + 1, course));

export const levelCountOf = (type) => sum(coursesOf(type).map((course) => difficultiesOf(course).length));

export const levelsOfAllCourses = (type) => coursesOf(type).flatMap((course) => levelsOf(type, course));

export const dailiesOfType = (type, years = DAILY_YEARS) =>
  years
    .flatMap(datesOf)
    .flatMap((date) => dailyPlan(date).flatMap((plan) => (plan.type === type ? [bundledDaily(date, plan.slot)] : [])));
