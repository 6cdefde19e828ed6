export const common = {
  appName: 'পরিবারের স্মৃতির ছবি',
  back: 'ফিরে যান',
  cancel: 'বাতিল',
  close: 'বন্ধ করুন',
  delete: 'মুছুন',
  done: 'ঠিক আছে',
  retry: 'আবার চেষ্টা করুন',
  save: 'সংরক্ষণ করুন',
  loading: 'লোড হচ্ছে',
  language: 'ভাষা',
  offline: 'আপনি অফলাইনে আছেন।',
  offlineBanner: 'সংযোগ নেই। আপনার কাজ এই ডিভাইসে রাখা আছে।',
};

export const tabs = { Photos: 'ছবি', Campfires: 'আসর', Insight: 'ভাবনা', Settings: 'সেটিংস' };

export const calendar = {
  day: '{{day}} {{month}}, {{year}}',
  months: [
    'জানুয়ারি',
    'ফেব্রুয়ারি',
    'মার্চ',
    'এপ্রিল',
    'মে',
    'জুন',
    'জুলাই',
    'আগস্ট',
    'সেপ্টেম্বর',
    'অক্টোবর',
    'নভেম্বর',
    'ডিসেম্বর',
  ],
};
