// The restaurant's side of the objective. A cost of 1 is one person too many or too few for one half-hour slot.

export const SLOTS_PER_HOUR = 2;

/** The position index of a shift that counts towards no crew minimum. */
export const NO_POSITION = -1;

// Just under 10%, so that a day on the limit is still inside it after its figures are rounded.
const DAY_TOLERANCE = 0.099;

// A day that misses its tolerance by at most this share of its demand may be overstaffed at some hours to reach it.
const NEAR_MISS_SHARE = 0.05;
const NEAR_MISS_SLOTS = 4;

// An hour that needs at least this many people is a shortage when nobody is on duty.
const MIN_ATTENDED_DEMAND = 0.5;

const MAX_FRINGE_DEMAND = 0.25;

const COSTS = {
  missingCrewSlot: 16,
  slotOutsideDayTolerance: 12,
  // Below 1, so that a day is not overstaffed in the morning to make up for an evening that nobody can work.
  slotUnderDayTolerance: 0.65,
  unattendedSlot: 2.6,
  slotWithoutSales: 1,
  unevenHalfHours: 0.1,
  // Spreads an unavoidable gap over the hours in proportion to their demand.
  squaredGap: 0.05,
};

const sum = (values) => values.reduce((total, value) => total + value, 0);

// Integer division by SLOTS_PER_HOUR. Math.floor here would slow the whole search.
const getHour = (slot) => slot >> 1;

/** A few sales just before opening or just after closing need someone for only half of their hour. */
const isFringeHour = (demand, hour) =>
  demand[hour] < MAX_FRINGE_DEMAND && (demand[hour - 1] === 0 || demand[hour + 1] === 0);

const getHourCost = ({ headcount, demand }, hour) => {
  const firstHalf = headcount[hour * SLOTS_PER_HOUR];
  const secondHalf = headcount[hour * SLOTS_PER_HOUR + 1];
  const neededSlots = demand[hour] * SLOTS_PER_HOUR;
  const gap = Math.abs(firstHalf + secondHalf - neededSlots);
  if (neededSlots === 0) return gap * (1 + COSTS.slotWithoutSales);

  let cost = gap + (COSTS.squaredGap * gap * gap) / (neededSlots + SLOTS_PER_HOUR);
  const imbalance = Math.abs(firstHalf - secondHalf);
  if (imbalance > 1) cost += COSTS.unevenHalfHours * (imbalance - 1);
  if (firstHalf > 0 && secondHalf > 0) return cost;
  const unattendedSlots = (firstHalf + secondHalf === 0 ? 2 : 1) - (isFringeHour(demand, hour) ? 1 : 0);
  return cost + COSTS.unattendedSlot * unattendedSlots;
};

const getDayCost = ({ addedSlots, minAddedSlots, maxAddedSlots, missingSlotCost }) => {
  if (addedSlots < minAddedSlots) return missingSlotCost * (minAddedSlots - addedSlots);
  if (addedSlots > maxAddedSlots) return COSTS.slotOutsideDayTolerance * (addedSlots - maxAddedSlots);
  return 0;
};

/** Returns the people on duty in each slot. A shift that is off the grid counts as a fraction. */
const countHeadcount = (shifts, slotCount) =>
  Float64Array.from({ length: slotCount }, (_, slot) =>
    sum(shifts.map(({ start, end }) => Math.max(0, Math.min(end, slot + 1) - Math.max(start, slot)))),
  );

const createDay = ({ demand, dayBoundaries }, headcount, index) => {
  const [start, end] = [dayBoundaries[index], dayBoundaries[index + 1]];
  const neededSlots = sum(demand.slice(start / SLOTS_PER_HOUR, end / SLOTS_PER_HOUR)) * SLOTS_PER_HOUR;
  const missingSlots = neededSlots - sum(headcount.subarray(start, end));
  const toleratedSlots = neededSlots * DAY_TOLERANCE;
  return {
    index,
    start,
    end,
    neededSlots,
    addedSlots: 0,
    missingSlotCost: COSTS.slotUnderDayTolerance,
    // On a very small day no whole number of slots is within the tolerance, and the nearest one is the target.
    minAddedSlots: Math.max(0, Math.min(Math.ceil(missingSlots - toleratedSlots), Math.round(missingSlots))),
    maxAddedSlots: Math.max(0, Math.floor(missingSlots + toleratedSlots), Math.round(missingSlots)),
  };
};

/** Returns the mutable coverage of `problem`, holding only its fixed shifts. */
export const createCoverage = (problem) => {
  const slotCount = problem.demand.length * SLOTS_PER_HOUR;
  const demand = Float64Array.from(problem.demand);
  const headcount = countHeadcount(problem.fixedShifts, slotCount);
  const days = problem.dayBoundaries.slice(1).map((_, index) => createDay(problem, headcount, index));
  const missingCrew = problem.crewMinimums.map((minimumByHour, position) => {
    const fixedShifts = problem.fixedShifts.filter((shift) => shift.position === position);
    return countHeadcount(fixedShifts, slotCount).map(
      (count, slot) => minimumByHour[getHour(slot)] - Math.round(count),
    );
  });
  return {
    demand,
    headcount,
    days,
    missingCrew,
    missingCrewCost: COSTS.missingCrewSlot,
    dayByHour: problem.demand.map((_, hour) => days.find((day) => hour * SLOTS_PER_HOUR < day.end)),
    hourCosts: demand.map((_, hour) => getHourCost({ headcount, demand }, hour)),
  };
};

/** Adds one person to the slots [from, to), or removes one from [to, from). Returns the change in cost. */
export const changeHeadcount = (coverage, from, to) => {
  const step = from < to ? 1 : -1;
  let costChange = 0;
  for (let slot = Math.min(from, to); slot < Math.max(from, to); slot += 1) {
    const hour = getHour(slot);
    const day = coverage.dayByHour[hour];
    costChange -= coverage.hourCosts[hour] + getDayCost(day);
    coverage.headcount[slot] += step;
    day.addedSlots += step;
    coverage.hourCosts[hour] = getHourCost(coverage, hour);
    costChange += coverage.hourCosts[hour] + getDayCost(day);
  }
  return costChange;
};

/** Softens the crew minimums while the search is hot, so that it can pass through states that miss them. */
export const adaptCrewCost = (coverage, temperature) => {
  coverage.missingCrewCost = Math.min(COSTS.missingCrewSlot, 1 / temperature);
};

/** Like changeHeadcount, for the crew minimum of `position`. */
export const changeCrew = (coverage, position, from, to) => {
  if (position === NO_POSITION) return 0;
  const missingCounts = coverage.missingCrew[position];
  const step = from < to ? 1 : -1;
  let missingChange = 0;
  for (let slot = Math.min(from, to); slot < Math.max(from, to); slot += 1) {
    const previousCount = missingCounts[slot];
    missingCounts[slot] -= step;
    if (previousCount > 0 || missingCounts[slot] > 0) missingChange -= step;
  }
  return coverage.missingCrewCost * missingChange;
};

const hasUnattendedSlot = ({ headcount, demand }, { start, end }) =>
  headcount
    .subarray(start, end)
    .some((count, index) => count === 0 && demand[getHour(start + index)] >= MIN_ATTENDED_DEMAND);

/** Returns whether `day` is under its tolerance by little. */
export const isNearMiss = ({ addedSlots, minAddedSlots, neededSlots }) =>
  addedSlots < minAddedSlots && minAddedSlots - addedSlots <= Math.max(NEAR_MISS_SLOTS, NEAR_MISS_SHARE * neededSlots);

/** Makes reaching the tolerance of `day` outweigh its hourly gaps. */
export const enforceDayMinimum = (day) => {
  day.missingSlotCost = COSTS.slotOutsideDayTolerance;
};

/** Returns whether `day` is under its tolerance, has a busy hour with nobody on duty, or misses a crew minimum. */
export const isUnderstaffed = (coverage, day) =>
  day.addedSlots < day.minAddedSlots ||
  hasUnattendedSlot(coverage, day) ||
  coverage.missingCrew.some((missingCounts) => missingCounts.subarray(day.start, day.end).some((count) => count > 0));
