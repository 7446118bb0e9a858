export const SAMPLE_SHOP_PATH = '/dev/shop';
