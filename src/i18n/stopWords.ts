/** Words that Search ignores. */
export const STOP_WORDS = new Set(
  `a about all am an and any are as at be been but by can cannot cant could did do does dont for
   from get got had has have he help her him his how i if im in is it its ive just keep keeps know
   like me my need no not of on one or our out please she so some that the their them there they
   this to too up us want was we what when where which who why will with would you your`.split(
    /\s+/,
  ),
);
