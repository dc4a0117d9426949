# Corrections applied to OpenCC's Traditional Chinese output in one left-to-right pass. At each
# position the longest matching `from` wins, so an entry whose `to` equals its `from` exempts that
# phrase from a shorter entry.

# Quotation marks.
- { from: “, to: 「 }
- { from: ”, to: 」 }
- { from: ‘, to: 『 }
- { from: ’, to: 』 }

# Variants: the form in everyday use replaces OpenCC's choice everywhere.
- { from: 臺, to: 台 }
- { from: 檯, to: 台 }
- { from: 賬, to: 帳 }
- { from: 溼, to: 濕 }
- { from: 汙, to: 污 }
- { from: 痴, to: 癡 }
- { from: 巖, to: 岩 }
- { from: 佈, to: 布 }
- { from: 揹, to: 背 }
- { from: 唸, to: 念 }
- { from: 燬, to: 毀 }
- { from: 釦, to: 扣 }
- { from: 熒, to: 螢 }
- { from: 眯, to: 瞇 }
- { from: 粘, to: 黏 }

# 冲: 沖 to rinse or mix with water; 衝 to rush or collide.
- { from: 衝, to: 沖 }
- { from: 衝動, to: 衝動 }
- { from: 衝擊, to: 衝擊 }
- { from: 衝突, to: 衝突 }
- { from: 衝撞, to: 衝撞 }
- { from: 衝著, to: 衝著 }
- { from: 衝上前, to: 衝上前 }
- { from: 衝下樓, to: 衝下樓 }
- { from: 硬往下衝, to: 硬往下衝 }
- { from: 猛地一衝, to: 猛地一衝 }
- { from: 車衝進, to: 車衝進 }
- { from: 爆衝, to: 爆衝 }
- { from: 緩衝, to: 緩衝 }

# 签: 簽 to sign; 籤 for a label, a lot or a stick.
- { from: 籤, to: 簽 }
- { from: 標籤, to: 標籤 }
- { from: 抽籤, to: 抽籤 }
- { from: 牙籤, to: 牙籤 }
- { from: 棉籤, to: 棉籤 }

# 周: 週 for a week or a year of age; 周 for surroundings.
- { from: 周, to: 週 }
- { from: 周圍, to: 周圍 }
- { from: 周邊, to: 周邊 }
- { from: 周折, to: 周折 }
- { from: 牙周, to: 牙周 }
- { from: 的四周, to: 的四周 }

# 喂: 餵 to feed.
- { from: 喂, to: 餵 }

# 钟: 鐘 for a clock or a minute.
- { from: 鍾, to: 鐘 }

# 后: 後 for after.
- { from: 后, to: 後 }

# 于: 於 as a preposition.
- { from: 于, to: 於 }

# 杆: 桿 for a pole or a lever; 杆 in a railing.
- { from: 杆, to: 桿 }
- { from: 欄杆, to: 欄杆 }

# 发: 髮 only for hair.
- { from: 髮卡方, to: 發卡方 }
- { from: 髮卡行, to: 發卡行 }
- { from: 髮火, to: 發火 }
- { from: 髮票, to: 發票 }
- { from: 髮薪, to: 發薪 }
- { from: 髮消息, to: 發消息 }
- { from: 髮紅, to: 發紅 }
- { from: 髮緊, to: 發緊 }
- { from: 眼白髮, to: 眼白發 }
- { from: 晚髮型, to: 晚發型 }
- { from: 申請換髮, to: 申請換發 }

# 干: 幹 to work; 乾 for dry.
- { from: 比如干, to: 比如幹 }
- { from: 白乾, to: 白幹 }
- { from: 乾的活, to: 幹的活 }
- { from: 正在乾的, to: 正在幹的 }
- { from: 幹著放, to: 乾著放 }
- { from: 幹戒, to: 乾戒 }

# 里: 裡 for inside; 里 in distances, neighbourhoods and transliterations.
- { from: 卡里, to: 卡裡 }
- { from: 人里, to: 人裡 }
- { from: 海里玩, to: 海裡玩 }
- { from: 合同里, to: 合同裡 }
- { from: 租約里, to: 租約裡 }
- { from: 腸道里, to: 腸道裡 }
- { from: 東西里, to: 東西裡 }
- { from: 餘額里, to: 餘額裡 }
- { from: 客廳里, to: 客廳裡 }
- { from: 日曆里, to: 日曆裡 }
- { from: 個月里, to: 個月裡 }
- { from: 年多里, to: 年多裡 }
- { from: 往多里, to: 往多裡 }
- { from: 往大里, to: 往大裡 }
- { from: ”里, to: 」裡 }

# 面: 麵 only for flour and noodles.
- { from: 麵試, to: 面試 }

# 只: 只 for only; 隻 as a measure word.
- { from: 別隻, to: 別只 }
- { from: 是隻, to: 是只 }
- { from: 最多隻, to: 最多只 }
- { from: 多隻是, to: 多只是 }
- { from: 隻說, to: 只說 }
- { from: 隻限, to: 只限 }
- { from: 隻評, to: 只評 }
- { from: 一只股, to: 一隻股 }

# 系: 繫 to fasten.
- { from: 係安全帶, to: 繫安全帶 }
- { from: 系護腰, to: 繫護腰 }
- { from: 人沒系, to: 人沒繫 }

# 制: 製 to make; 制 to control.
- { from: 複制, to: 複製 }
- { from: 米制品, to: 米製品 }
- { from: 自制食品, to: 自製食品 }
- { from: 自制臘肉, to: 自製臘肉 }

# 复: 複 to repeat or for complex; 復 to restore; 覆 to reply.
- { from: 復習, to: 複習 }
- { from: 復雜, to: 複雜 }
- { from: 復印, to: 複印 }
- { from: 復篩, to: 複篩 }
- { from: 復委託, to: 複委託 }
- { from: 上覆診, to: 上複診 }
- { from: 求複合, to: 求復合 }
- { from: 想複合, to: 想復合 }
- { from: 回復, to: 回覆 }
- { from: 恢復, to: 恢復 }

# 准: 准 to permit; 準 for accurate.
- { from: 不準帶, to: 不准帶 }
- { from: 不準用, to: 不准用 }
- { from: 不準裝, to: 不准裝 }
- { from: 準你營業, to: 准你營業 }
- { from: 這裡準做, to: 這裡准做 }

# 划: 划 in 划算.
- { from: 劃不划, to: 划不划 }

# 并: 併 to merge; 並 as a conjunction.
- { from: 合並, to: 合併 }
- { from: 合併, to: 合併 }
- { from: 併合, to: 並合 }
- { from: 並在一起, to: 併在一起 }
- { from: 併發出通知, to: 並發出通知 }

# 困: 睏 for sleepy; 困 for trapped or in difficulty.
- { from: 犯困, to: 犯睏 }
- { from: 困不困, to: 睏不睏 }
- { from: 困了就, to: 睏了就 }
- { from: 困了再, to: 睏了再 }
- { from: 又困又累, to: 又睏又累 }
- { from: 致困的, to: 致睏的 }
- { from: 含致困, to: 含致睏 }
- { from: 很困, to: 很睏 }
- { from: 很困難, to: 很困難 }
- { from: 更困, to: 更睏 }
- { from: 更困難, to: 更困難 }
- { from: 越困, to: 越睏 }
- { from: 越困難, to: 越困難 }
- { from: 極困的, to: 極睏的 }
- { from: 夠了還困, to: 夠了還睏 }
- { from: 睡都困, to: 睡都睏 }
- { from: 飯後困, to: 飯後睏 }
- { from: 白天困得, to: 白天睏得 }
- { from: 週一特別困, to: 週一特別睏 }

# 咽: 嚥 to swallow; 咽 for the throat.
- { from: 咽不下, to: 嚥不下 }
- { from: 咽得下, to: 嚥得下 }
- { from: 咽東西, to: 嚥東西 }
- { from: 能咽, to: 能嚥 }

# 扎: 紮 to tie; 扎 to pierce.
- { from: 扎止血帶, to: 紮止血帶 }
- { from: 先壓後扎, to: 先壓後紮 }
- { from: 以後才扎, to: 以後才紮 }
- { from: 繼續扎著, to: 繼續紮著 }
- { from: 軀幹不能扎, to: 軀幹不能紮 }
- { from: 包紮, to: 包紮 }
- { from: 紮了, to: 扎了 }
- { from: 紮腳, to: 扎腳 }
- { from: 紮在大腿中段, to: 扎在大腿中段 }

# 烟: 菸 for tobacco; 煙 for smoke.
- { from: 電子煙, to: 電子菸 }
- { from: 霧化煙, to: 霧化菸 }
- { from: 卷煙, to: 捲菸 }
- { from: 替煙, to: 替菸 }
- { from: 停煙, to: 停菸 }
- { from: 檳榔加煙, to: 檳榔加菸 }
- { from: 無煙區, to: 無菸區 }
- { from: 無煙家庭, to: 無菸家庭 }
- { from: 煙癮, to: 菸癮 }
- { from: 煙槍, to: 菸槍 }
- { from: 煙彈, to: 菸彈 }
- { from: 煙油, to: 菸油 }
- { from: 煙齡, to: 菸齡 }
- { from: 煙量, to: 菸量 }
- { from: 煙抽得, to: 菸抽得 }
- { from: 煙點著, to: 菸點著 }
- { from: 煙也該戒, to: 菸也該戒 }
- { from: 煙和酒, to: 菸和酒 }
- { from: 煙、酒, to: 菸、酒 }

# 托: 託 to entrust; 托 to hold up and in drug names.
- { from: 托關係, to: 託關係 }
- { from: 托熟人, to: 託熟人 }
- { from: 托醫生, to: 託醫生 }
- { from: 托公司, to: 託公司 }
- { from: 托他們, to: 託他們 }
- { from: 托給, to: 託給 }
- { from: 托帶, to: 託帶 }
- { from: 依託咪酯, to: 依托咪酯 }

# 松: 鬆 for loose.
- { from: 別松, to: 別鬆 }
- { from: 不要松, to: 不要鬆 }
- { from: 洗松, to: 洗鬆 }
- { from: 骨松, to: 骨鬆 }

# 表: 錶 for a watch.
- { from: 看錶現, to: 看表現 }
- { from: 看著表, to: 看著錶 }
- { from: 已經有表的, to: 已經有錶的 }

# 游: 游 to swim; 遊 to play or travel.
- { from: 遊野泳, to: 游野泳 }
- { from: 游戲, to: 遊戲 }

# 了: 了 as a particle.
- { from: 說明瞭, to: 說明了 }
- { from: 寫明瞭, to: 寫明了 }

# 挨: 挨 to suffer. The Cantonese keyword 捱夜 keeps its form.
- { from: 捱, to: 挨 }
- { from: 捱夜, to: 捱夜 }

# 恶: 噁 for nausea.
- { from: 惡心, to: 噁心 }

# 愈: 癒 to heal.
- { from: 不愈, to: 不癒 }
- { from: 療愈, to: 療癒 }

# 折: 折 to convert an amount.
- { from: 摺合, to: 折合 }

# One word each of 出, 采, 丑, 家, 克, 伙, 回, 舍, 凶, 霉, 扇 and 赞.
- { from: 一齣, to: 一出 }
- { from: 采信, to: 採信 }
- { from: 自己丑, to: 自己醜 }
- { from: 傢俱, to: 家具 }
- { from: 剋制, to: 克制 }
- { from: 團伙, to: 團夥 }
- { from: 迴音, to: 回音 }
- { from: 舍財, to: 捨財 }
- { from: 兇險, to: 凶險 }
- { from: 發黴, to: 發霉 }
- { from: 扇耳光, to: 搧耳光 }
- { from: 胰妥贊, to: 胰妥讚 }
