// The rules once more, sharing no code with the server: a request is simply the list of its dates.

export const years = [2026, 2027, 2028, 2029];
export const isLive = ({ status }) => status === 'Pending' || status === 'Approved';
export const exact = (days) => Number(days.toFixed(1)) + 0;
export const heldDates = ({ dates, returned }) => dates.filter((date) => !returned.includes(date));

export class Model {
  today = '2027-12-17';
  requests = [];
  holidays = new Map();
  orgWeekend = [6, 0];
  weeks = [0, 1].map(() => ({ weekendDays: null, worksHolidays: false }));
  allowances = [0, 1].map(() => ({ 2027: { entitledDays: 12 } }));
  limits = {};

  get thisYear() {
    return Number(this.today.slice(0, 4));
  }

  weekOf(who) {
    return { ...this.weeks[who], weekendDays: this.weeks[who].weekendDays ?? this.orgWeekend };
  }

  workedDates(request) {
    const { weekendDays, worksHolidays } = request.week;
    return heldDates(request).filter(
      (date) =>
        !weekendDays.includes(new Date(date).getUTCDay()) &&
        (worksHolidays || !this.holidays.has(date)),
    );
  }

  count(request, until = '9999') {
    const dates = this.workedDates(request).filter((date) => date <= until);
    return dates.length * (request.halfDay ? 0.5 : 1);
  }

  /** Gives whether any request's days changed. */
  recount() {
    const changed = this.requests.filter((r) => isLive(r) && r.days !== this.count(r));
    for (const request of changed) request.days = this.count(request);
    return changed.length > 0;
  }

  passedOn(who, year) {
    if (year < years[0]) return 0;
    const { entitledDays, laterYearsDays } = this.allowances[who][year] ?? {};
    return laterYearsDays ?? entitledDays ?? this.passedOn(who, year - 1);
  }

  limit(year) {
    return year < years[0] ? 0 : (this.limits[year] ?? this.limit(year - 1));
  }

  left(who, year) {
    return year < years[0] ? 0 : Math.max(0, this.balance(who, year).available);
  }

  balance(who, year) {
    const own = this.allowances[who][year] ?? {};
    const having = (status) =>
      this.requests.filter((r) => r.who === who && r.year === year && r.status === status);
    const days = (status, until) =>
      having(status).reduce((sum, r) => sum + (r.annual ? this.count(r, until) : 0), 0);
    const entitledDays = own.entitledDays ?? this.passedOn(who, year - 1);
    const carriedDays =
      own.carriedDays ??
      (year <= this.thisYear ? Math.min(this.limit(year), this.left(who, year - 1)) : 0);
    const remaining = exact(entitledDays + carriedDays - days('Approved'));
    return {
      entitledDays,
      carriedDays,
      taken: days('Approved', this.today),
      remaining,
      reserved: days('Pending'),
      available: exact(remaining - days('Pending')),
      counts: {
        pending: having('Pending').length,
        approved: having('Approved').filter((r) => heldDates(r).length > 0).length,
        rejected: having('Rejected').length,
      },
    };
  }

  refusalOf(parts) {
    if (parts.length === 0) return 'no_working_days';
    const [{ who, annual }] = parts;
    const held = this.requests.filter((r) => r.who === who && isLive(r)).flatMap(heldDates);
    if (parts.some(({ dates }) => dates.some((date) => held.includes(date)))) return 'overlap';
    if (!annual) return undefined;

    // With the parts stored, no year may be overdrawn that was not, or by more than it was.
    const available = () => years.map((year) => this.balance(who, year).available);
    const before = available();
    this.requests.push(...parts);
    const after = available();
    this.requests.splice(-parts.length);
    const overdraws = (year, i) =>
      after[i] < 0 && (after[i] < before[i] || parts.some((part) => part.year === year));
    return years.some(overdraws) ? 'insufficient_balance' : undefined;
  }
}
