/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { convertToTraditional } from '../../scripts/content/convertToTraditional';
import { overridesSchema } from '../../scripts/content/sourceSchemas';

const overrides = overridesSchema.validateSync(
  parse(readFileSync('content/traditional-overrides.yaml', 'utf8')),
);

test.each([
  ['冲', '用凉水冲伤处', '用涼水沖傷處'],
  ['签', '承诺书签的是你的名字', '承諾書簽的是你的名字'],
  ['周', '孕 28 周起', '孕 28 週起'],
  ['喂', '不要喂水', '不要餵水'],
  ['钟', '十几分钟', '十幾分鐘'],
  ['后', '7 天后', '7 天後'],
  ['于', '不适用于山火', '不適用於山火'],
  ['杆', '不上杠杆', '不上槓桿'],
  ['发', '皮肤发红', '皮膚發紅'],
  ['干', '干着放了 1 小时', '乾著放了 1 小時'],
  ['里', '医保卡里的钱', '醫保卡裡的錢'],
  ['面', '心理和面试', '心理和面試'],
  ['只', '别只听中介', '別只聽中介'],
  ['系', '上车就系安全带', '上車就繫安全帶'],
  ['制', '自制腊肉', '自製臘肉'],
  ['复', '处理并回复', '處理並回覆'],
  ['准', '不准带入', '不准帶入'],
  ['划', '划不划算', '划不划算'],
  ['并', '知情并合谋', '知情並合謀'],
  ['困', '下午犯困', '下午犯睏'],
  ['咽', '咽不下', '嚥不下'],
  ['扎', '扎止血带', '紮止血帶'],
  ['烟', '电子烟', '電子菸'],
  ['托', '托熟人', '託熟人'],
  ['松', '再疼也别松', '再疼也別鬆'],
  ['表', '现场看表现', '現場看表現'],
  ['游', '迷上游戏', '迷上遊戲'],
  ['了', '写明了岗位', '寫明了崗位'],
  ['挨', '挨打', '挨打'],
  ['恶', '头痛恶心', '頭痛噁心'],
  ['愈', '久咳不愈', '久咳不癒'],
  ['折', '折合啤酒', '折合啤酒'],
  ['出', '一出现胸痛', '一出現胸痛'],
  ['采', '没有采信', '沒有採信'],
  ['丑', '觉得自己丑', '覺得自己醜'],
  ['家', '家具', '家具'],
  ['克', '要克制', '要克制'],
  ['伙', '骗贷团伙', '騙貸團夥'],
  ['回', '等回音', '等回音'],
  ['舍', '舍财保命', '捨財保命'],
  ['凶', '凶险', '凶險'],
  ['霉', '大米发霉', '大米發霉'],
  ['扇', '扇耳光', '搧耳光'],
  ['赞', '胰妥赞', '胰妥讚'],
  ['台', '一台电脑，看不清台阶', '一台電腦，看不清台階'],
  ['账', '转账', '轉帳'],
  ['湿', '湿毛巾', '濕毛巾'],
  ['污', '污染', '污染'],
  ['痴', '痴呆', '癡呆'],
  ['岩', '岩檐', '岩簷'],
  ['布', '公布', '公布'],
  ['背', '背着你转卖', '背著你轉賣'],
  ['念', '从起念到行动', '從起念到行動'],
  ['毁', '销毁', '銷毀'],
  ['扣', '说明扣的是什么钱', '說明扣的是什麼錢'],
  ['荧', '荧光笔', '螢光筆'],
  ['眯', '眯眼', '瞇眼'],
  ['粘', '粘在皮肤上', '黏在皮膚上'],
])('corrects %s in %s', (_character, simplified, expected) => {
  expect(convertToTraditional(simplified, overrides)).toBe(expected);
});

test.each([
  ['腹部冲击', '腹部衝擊'],
  ['食品标签', '食品標籤'],
  ['周围的硬物', '周圍的硬物'],
  ['恢复习惯', '恢復習慣'],
  ['越来越困难', '越來越困難'],
  ['包扎了伤口', '包紮了傷口'],
])('exempts %s from a shorter override', (simplified, expected) => {
  expect(convertToTraditional(simplified, overrides)).toBe(expected);
});

test('replaces quotation marks with corner brackets', () => {
  expect(convertToTraditional('“他说‘好’”', overrides)).toBe('「他說『好』」');
});

test('keeps mainland vocabulary in the name of a law', () => {
  expect(convertToTraditional('《个人信息保护法》', overrides)).toBe('《個人信息保護法》');
});

test('no two overrides have the same `from`', () => {
  const phrases = overrides.map(({ from }) => from);

  expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
});
