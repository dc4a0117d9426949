order: 8
topic: health
icon: restaurant-outline
itemIds:
  - eat-fruit-and-vegetables
  - switch-low-sodium-salt
  - cut-sugary-drinks
  - swap-in-whole-grains
  - store-leftovers-safely
  - avoid-wild-mushrooms
  - soaked-fungus-noodle-safety
  - discard-moldy-food
  - avoid-raw-freshwater-fish
  - limit-processed-meat
  - limit-ultra-processed-food
  - replace-some-red-meat
  - daily-handful-of-nuts
  - daily-milk-or-yogurt
  - eggs-in-moderation
  - cook-with-vegetable-oil
  - buy-licensed-cooking-oil
  - run-range-hood
  - switch-to-clean-fuel
  - let-hot-drinks-cool
  - coffee-in-moderation
  - drink-tea-regularly
  - drink-water-to-thirst
  - skip-organic-premium
zh-Hans:
  title: 饮食与食品安全
en:
  title: Diet and food safety
