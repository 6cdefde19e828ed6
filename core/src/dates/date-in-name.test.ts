import { describe, expect, it } from 'vitest';

import { dateInName } from './date-in-name';
import { isoDate } from './partial-date';

const TODAY = '2026-06-15';

function summary(name) {
  const found = dateInName(name, TODAY);
  if (!found) return null;
  return [isoDate(found), found.time, found.source].filter(Boolean).join(' ');
}

describe('dateInName', () => {
  it.each([
    ['IMG_20160708_091011_HDR.jpg', '2016-07-08 09:10:11 name'],
    ['IMG20210304050607_01.jpg', '2021-03-04 05:06:07 name'],
    ['MVIMG_20190102_030405.jpg', '2019-01-02 03:04:05 name'],
    ['00000IMG_00000_BURST20180506070809123_COVER.jpg', '2018-05-06 07:08:09 name'],
    ['DSC_20130405_161718.JPG', '2013-04-05 16:17:18 name'],
    ['2003_0412_101112.JPG', '2003-04-12 10:11:12 name'],
    ['2003_0412_101112AA.JPG', '2003-04-12 name'],
    ['Eid 2003_0412.jpg', '2003 name'],
    ['20170809T101112Z.heic', '2017-08-09 10:11:12 name'],
    ['WIN_20200304_13_14_15_Pro.jpg', '2020-03-04 13:14:15 name'],
    ['C360_2014-02-03-04-05-06-789.jpg', '2014-02-03 04:05:06 name'],
    ['IMG-20200101-WA1971.jpg', '2020-01-01 received'],
    ['WhatsApp Image 2022-01-09 at 12.05.09 AM (3).jpeg', '2022-01-09 00:05:09 received'],
    ['Screenshot 2023-02-01 at 1.02.03\u202fPM.png', '2023-02-01 13:02:03 received'],
    ['Screenshot from 2020-10-11 12-13-14.png', '2020-10-11 12:13:14 received'],
    ['photo_31@25-11-2021_10-20-30.jpg', '2021-11-25 10:20:30 received'],
    ['00000042-PHOTO-2021-03-04-05-06-07.jpg', '2021-03-04 05:06:07 received'],
    ['KakaoTalk_20200607_080910123.jpg', '2020-06-07 08:09:10 received'],
    ['Adobe Scan 14 Mar 2022_1.jpg', '2022-03-14 scanned'],
    ['Adobe Scan Mar 14, 2022.jpg', '2022-03-14 scanned'],
    ['CamScanner 01-02-2020 10.11.jpg', '2020 scanned'],
    ['InShot_20210203_040506789.jpg', '2021-02-03 04:05:06 edited'],
    ['Scan of Nana 1958.jpg', '1958 name'],
    ['IMG_20220304_101112 Amma 1968.jpg', '1968 name'],
    ['IMG_4410 Amma 1968.jpg', '1968 name'],
    ['Family photo 1982.jpg', '1982 name'],
    ['Amma (1968).jpg', '1968 name'],
    ['Amma1968.jpg', '1968 name'],
    ['Eid_1994_03.jpg', '1994 name'],
    ['EID_1994.JPG', '1994 name'],
    ['Eid 1994-2.jpg', '1994 name'],
    ['Eid 1994 1 2.jpg', '1994 name'],
    ['college 1974-75.jpg', '1974 name'],
    ['1966.jpg', '1966 name'],
    ['03 Sylhet 1966.jpg', '1966 name'],
    ['1979_11 Khulna.jpg', '1979-11 name'],
    ['Khulna 11-1979.jpg', '1979-11 name'],
    ['Sept. 1977.jpg', '1977-09 name'],
    ['1977 August picnic.jpg', '1977-08 name'],
    ['Mayer biye 1969.jpg', '1969 name'],
    ['16dec1971.jpg', '1971-12-16 name'],
    ['3rd of May 1964.jpg', '1964-05-03 name'],
    ['akika 07.07.1996.jpg', '1996-07-07 name'],
    ['akika 9-8-1996.jpg', '1996 name'],
    ['akika 27081996.jpg', '1996-08-27 name'],
    ['বিয়ে ১৯৭২.jpg', '1972 name'],
    ['মেলা ১৯৮০সালে.jpg', '1980 name'],
    ['১৯৭১ সালের ২৬শে মার্চ.jpg', '1971-03-26 name'],
    ['১৯৮৮ সালের আগষ্ট মাসে.jpg', '1988-08 name'],
    ['১লা মে, ১৯৯৫.jpg', '1995-05-01 name'],
    ['গ্রামে ১৯৯৫.jpg', '1995 name'],
    ['একুশে ফেব্রুয়ারি ১৯৫২.jpg'.normalize('NFD'), '1952-02-21 name'],
    ['৫ অক্\u200cটোবার ১৯৯০.jpg', '1990-10-05 name'],
    ['৭১ সালে আব্বা.jpg', '1971 name'],
    ['Abba ’85 Dhaka.jpg', '1985 name'],
    ['wedding 16-12-71.jpg', '1971-12-16 name'],
    ['wedding 05.06.85.jpg', '1985 name'],
    ['16 Dec 47 biye.jpg', '1947-12-16 name'],
    ['5 Agust 1985.jpg', '1985-08-05 name'],
    ['Scan 16-12-1971.jpg', '1971-12-16 name'],
    ['IMG-19700101-WA0001.jpg', '1970-01-01 received'],
    ['2014 12 May 56.jpg', '2014-05-12 name'],
    ['১৯৮৫ জনতা ব্যাংক.jpg', '1985 name'],
    ['JUNE1985.JPG', '1985-06 name'],
    ['\u200e16\u200e—\u200e12\u200e—\u200e1971.jpg', '1971-12-16 name'],
    ['1971-12-00.jpg', '1971-12 name'],
    ['1971-00-00 nana.jpg', '1971 name'],
    ['12-15 June 1985.jpg', '1985-06 name'],
    ['Jun-Jul 1985.jpg', '1985 name'],
    ['Session 2005-06.jpg', '2005 name'],
    ['2005-06 picnic.jpg', '2005-06 name'],
    ['001 1998 Sylhet.jpg', '1998 name'],
    ['Wedding%20June%201985.jpg', '1985-06 name'],
    ['IMG_٢٠٢٠١٠١٨_١٠١١١٢.jpg', '2020-10-18 10:11:12 name'],
    ['25122008123.jpg', '2008-12-25 name'],
    ['img20200304_05060712.jpg', '2020-03-04 05:06:07 scanned'],
    ['IMG_20200304_0001.jpg', '2020-03-04 scanned'],
    ['CCF25032020_0001.jpg', '2020-03-25 scanned'],
    ['DocScanner 25 Mar 2021.jpg', '2021-03-25 scanned'],
    ['Bildschirmfoto 2021-03-04 um 05.06.07.png', '2021-03-04 received'],
    ['WhatsApp Image 2023-03-04 at 05.06.07_19850612.jpg', '2023-03-04 05:06:07 received'],
    ['PhotoEditor_20190304_050607123.jpg', '2019-03-04 05:06:07 edited'],
  ])('reads %s as %s', (name, expected) => {
    expect(summary(name)).toBe(expected);
  });

  it.each([
    'DSCN1999.JPG',
    'dscf2010.jpg',
    'GOPR2015.JPG',
    'SAM_1987.JPG',
    'QWEA1987.JPG',
    '100_1975.JPG',
    '_MG_2001.jpg',
    'IMG_E1990.HEIC',
    'IMG_2003-01.jpeg',
    'Copy of IMG_1971 (2).jpg',
    'wedding img-1971.jpg',
    'Photo1988.jpg',
    'images (1999).jpeg',
    'Picture 1988.jpg',
    'Scanned Document (1901).jpg',
    'Snapchat-1987061512.jpg',
    '31914297_1729262057138911_n.jpg',
    '20150612_1729262057138911_883_o.jpg',
    'received_1729261867138930.jpeg',
    'received_1529261867138.jpeg',
    '1000000033.jpg',
    'a1998f03c2d94e7b.jpg',
    'Zk2004Qp7Lm3x.jpg',
    'banner 2000 x 1333.png',
    'banner_1920_1080.png',
    'portrait-2000px.jpg',
    'Dada 1921-1994.jpg',
    'Dhaka 1960s.jpg',
    'Eid 1445.jpg',
    'holud 31-02-1992.jpg',
    'reunion 2031.jpg',
    'map 1849.jpg',
    'My%20Photo%2012.jpg',
    '১৯৮০-র দশকে.jpg',
    '২০০০ টাকা.jpg',
    'বাসা নং ১৯৮৫.jpg',
    'before 1965.jpg',
    '১৯৭১ সালের আগে.jpg',
    'Nana (1921-94).jpg',
    'Abba 71.jpg',
    'wedding 25.12.05.jpg',
    'Photo at 10.11.55.jpg',
    'v1.2.85.jpg',
    'hpim1985.jpg',
    'FullSizeRender 1985.jpg',
    'af4dec53-a08a-4bf0-b5d1-d68e96855543.jpg',
    '1712345678.jpg',
    '01312022412.jpg',
    '',
  ])('finds no date in %j', (name) => {
    expect(summary(name)).toBeNull();
  });

  it("reads seconds since 1970 after a picture's word, as a guess", () => {
    const noon = new Date(2021, 1, 3, 12).getTime() / 1000;
    expect(summary(`photo${noon}.jpeg`)).toBe('2021-02-03 12:00:00 received');
  });

  it('takes the one reading of an ambiguous date that is not in the future', () => {
    expect(summary('03-11-2026.jpg')).toBe('2026-03-11 name');
  });
});
