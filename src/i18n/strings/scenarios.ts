import { defineStrings } from '../defineStrings';

export const scenarios = defineStrings({
  en: {
    subtitle: 'Start from what happened',
    scenarioCount_one: '{{count}} scenario',
    scenarioCount_other: '{{count}} scenarios',
    steps: 'What to do now',
    items: 'Advice, in order',
    addAll: 'Add all {{count}} to my list',
    addRemaining_one: 'Add the last one to my list',
    addRemaining_other: 'Add the other {{count}} to my list',
    allAdded: 'All of these are in your list',
  },
  'zh-Hans': {
    subtitle: '从你遇到的事开始',
    scenarioCount_one: '{{count}} 个',
    scenarioCount_other: '{{count}} 个',
    steps: '现在先做这些',
    items: '按顺序看这些建议',
    addAll: '把这 {{count}} 条加入清单',
    addRemaining_one: '把其余 {{count}} 条加入清单',
    addRemaining_other: '把其余 {{count}} 条加入清单',
    allAdded: '已全部加入清单',
  },
  'zh-Hant': {
    subtitle: '從你遇到的事開始',
    scenarioCount_one: '{{count}} 個',
    scenarioCount_other: '{{count}} 個',
    steps: '現在先做這些',
    items: '依序看這些建議',
    addAll: '把這 {{count}} 條加入清單',
    addRemaining_one: '把其餘 {{count}} 條加入清單',
    addRemaining_other: '把其餘 {{count}} 條加入清單',
    allAdded: '已全部加入清單',
  },
});
