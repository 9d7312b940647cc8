export const FULL_PRICE_HINT = 'The full price, not what you’ve paid so far.';
