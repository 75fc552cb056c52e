/** Words that Search ignores. */
export const STOP_WORDS = new Set(
  `a about after again all also am an and any anyone anything are as at be been before being but by
   can cannot cant could did didnt do does doesnt dont for from get going good got had has have
   he help her him his how i if im in into is isnt it its ive just keep keeps know like make me
   might much my need never no not now of on one or our out please put really said says shall
   she should so some someone something still tell than that the their them then there these
   they thing things think this those to too up us use very want was we were what whats when
   where which who why will with wont would you your`.split(/\s+/),
);
