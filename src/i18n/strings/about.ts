import { defineStrings } from '../defineStrings';

export const about = defineStrings({
  en: {
    disclaimerTitle: 'General information only',
    disclaimerBody:
      'Pocketwise does not diagnose or treat, and gives no individual legal or investment advice. In an emergency, contact local professional rescue services first.',
    regionTitle: 'Written for mainland China',
    regionBody:
      'Laws, procedures, prices and phone numbers are those of mainland China, in every language. Check each entry’s date and conditions, and the current local rules.',
    methodTitle: 'How the text was made',
    methodBody:
      'The text was written by an AI model and checked by an AI model against the reference below. It has not been reviewed by a doctor or a lawyer.',
    privacyTitle: 'Your records stay with you',
    privacyBody:
      'There is no account, advertising or tracking, and no data is collected. Your records are stored on this device and leave it only when you export or share them.',
    creditTitle: 'Credits',
    creditBody:
      'Facts, figures and citations come from 《高性价比人生指南》 (How to Live Better) by 刘宇航 (Liu Yuhang), licensed under CC BY 4.0, as structured by htlb-dataset on 2 January 2027. The text here is newly written. The Inter and Noto Sans fonts are used under the SIL Open Font License, and Ionicons under the MIT License.',
    referenceLink: 'How to Live Better (in Chinese)',
    datasetLink: 'htlb-dataset',
    licenseLink: 'CC BY 4.0 licence',
  },
  'zh-Hans': {
    disclaimerTitle: '内容仅供参考',
    disclaimerBody:
      '锦囊不提供诊断和治疗，也不提供针对个人的法律或投资建议。遇到紧急情况，请先联系当地专业救援机构。',
    regionTitle: '主要适用于中国大陆',
    regionBody:
      '无论使用哪种语言，法规、办事流程、价格和电话号码都以中国大陆为准。请留意每条内容的日期和适用条件，并核对当地最新规定。',
    methodTitle: '内容是怎么来的',
    methodBody: '正文由 AI 模型撰写，并由 AI 模型对照下面的参考资料核对，未经医生或律师审阅。',
    privacyTitle: '记录只属于你',
    privacyBody:
      '没有账号、广告和追踪，也不收集任何数据。记录保存在本机，只有你主动导出或分享时才会离开这台设备。',
    creditTitle: '致谢',
    creditBody:
      '事实、数据和引文取自刘宇航的《高性价比人生指南》（CC BY 4.0 许可），所用版本由 htlb-dataset 于 2027 年 1 月 2 日整理。锦囊的正文均为重新撰写。字体 Inter 和 Noto Sans 依 SIL 开放字体许可使用，图标 Ionicons 依 MIT 许可使用。',
    referenceLink: '《高性价比人生指南》',
    datasetLink: 'htlb-dataset 数据集',
    licenseLink: 'CC BY 4.0 许可协议',
  },
  'zh-Hant': {
    disclaimerTitle: '內容僅供參考',
    disclaimerBody:
      '錦囊不提供診斷和治療，也不提供針對個人的法律或投資建議。遇到緊急情況，請先聯絡當地專業救援機構。',
    regionTitle: '主要適用於中國大陸',
    regionBody:
      '無論使用哪種語言，法規、辦事流程、價格和電話號碼都以中國大陸為準。請留意每條內容的日期和適用條件，並核對當地最新規定。',
    methodTitle: '內容是怎麼來的',
    methodBody: '內文由 AI 模型撰寫，並由 AI 模型對照下面的參考資料核對，未經醫生或律師審閱。',
    privacyTitle: '記錄只屬於你',
    privacyBody:
      '沒有帳號、廣告和追蹤，也不收集任何資料。記錄儲存在本機，只有你主動匯出或分享時才會離開這部裝置。',
    creditTitle: '致謝',
    creditBody:
      '事實、數據和引文取自劉宇航的《高性價比人生指南》（CC BY 4.0 授權），所用版本由 htlb-dataset 於 2027 年 1 月 2 日整理。錦囊的內文均為重新撰寫。字型 Inter 和 Noto Sans 依 SIL 開放字型授權使用，圖示 Ionicons 依 MIT 授權使用。',
    referenceLink: '《高性價比人生指南》',
    datasetLink: 'htlb-dataset 資料集',
    licenseLink: 'CC BY 4.0 授權條款',
  },
});
