/** Where a minor's guardian consent stands: `missing`, `asked`, `given`, `refused` or `withdrawn`. */
export const guardianStandingOf = ({ guardian, guardianAskedAt }) =>
  guardian?.decision ?? (guardianAskedAt ? 'asked' : 'missing');
