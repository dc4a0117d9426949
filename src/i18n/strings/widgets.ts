import { defineStrings } from '../defineStrings';

export const widgets = defineStrings({
  en: {
    dailyPickTitle: 'Tip of the day',
    dailyPickEmpty: "Open Pocketwise for today's tip",
    nextStepTitle: 'My next step',
    nextStepEmpty: 'No current step',
    recentViewTitle: 'Recently viewed',
    recentViewEmpty: 'Nothing viewed yet',
    neutralRecentView: 'Continue where you left off',
  },
  'zh-Hans': {
    dailyPickTitle: '今日一条',
    dailyPickEmpty: '打开锦囊，查看今日一条',
    nextStepTitle: '我的下一步',
    nextStepEmpty: '暂无待办',
    recentViewTitle: '最近看过',
    recentViewEmpty: '还没有浏览记录',
    neutralRecentView: '接着上次的内容看',
  },
  'zh-Hant': {
    dailyPickTitle: '今日一條',
    dailyPickEmpty: '開啟錦囊，查看今日一條',
    nextStepTitle: '我的下一步',
    nextStepEmpty: '暫無待辦',
    recentViewTitle: '最近看過',
    recentViewEmpty: '還沒有瀏覽記錄',
    neutralRecentView: '接著上次的內容看',
  },
});
