# Corrections applied to OpenCC's Traditional Chinese output. The longest matching `from` wins.
- { from: “, to: 「 }
- { from: ”, to: 」 }
- { from: ‘, to: 『 }
- { from: ’, to: 』 }
