title: Il discorso diretto
order: 12
picture: speech-balloon
rule: Il discorso diretto riporta le parole esatte di chi parla. Si scrive tra virgolette e comincia con la maiuscola. Se viene dopo un verbo come «dice», prima vanno i due punti.
example: 'Ada dice: «Ho fame».'
instructions:
  who-speaks: Tocca il nome di chi parla.
  spoken-words: Tocca le parole dette dal personaggio.
  whats-missing: Tocca quello che manca nella frase.
  choose-punctuated: Tocca la frase scritta nel modo giusto.
hints:
  speaker: Cerca il verbo fuori dalle virgolette. Chi fa quell'azione?
  listener: Hai scelto chi ascolta. Cerca chi dice le parole tra virgolette.
  inside: 'Questo nome è dentro le virgolette: fa parte delle parole dette.'
  spoken: Cerca dove si aprono e dove si chiudono le virgolette. Leggi solo in mezzo.
  outside: 'Le parole del personaggio vanno tra virgolette. Quelle di chi racconta vanno fuori.'
  around: Trova le parole dette. Guarda come cominciano e quali segni hanno intorno.
  pair: 'Le virgolette vanno in coppia: si aprono prima delle parole dette, si chiudono dopo.'
  question: "Cerca se c'è una domanda e dove finisce. Il segno della domanda va solo lì."
levels:
  1:
    - id: 101
      type: choice
      instruction: who-speaks
      prompt: 'Sara dice a Omar: «Ho sete».'
      options: [Omar, Sara]
      answer: Sara
      hint: speaker
      wrongHints: { Omar: listener }
      explanation: 'Parla Sara: è lei che dice «Ho sete». Omar ascolta.'
    - id: 102
      type: choice
      instruction: who-speaks
      prompt: "Il nonno chiede: «Dov'è Lucia?»"
      options: [Lucia, il nonno]
      answer: il nonno
      hint: speaker
      wrongHints: { Lucia: inside }
      explanation: "Parla il nonno: è lui che chiede dov'è Lucia."
    - id: 103
      type: choice
      instruction: who-speaks
      prompt: '«Pietro, vieni qui!» dice la mamma.'
      options: [Pietro, la mamma]
      answer: la mamma
      hint: speaker
      wrongHints: { Pietro: inside }
      explanation: 'Parla la mamma: è lei che chiama Pietro.'
    - id: 104
      type: choice
      instruction: who-speaks
      prompt: '«Buongiorno!» dice Mei al postino.'
      options: [Mei, il postino]
      answer: Mei
      hint: speaker
      wrongHints: { il postino: listener }
      explanation: 'Parla Mei: è lei che dice «Buongiorno». Il postino ascolta.'
    - id: 105
      type: choice
      instruction: who-speaks
      prompt: 'La volpe dice al corvo: «Canta!»'
      options: [la volpe, il corvo]
      answer: la volpe
      hint: speaker
      wrongHints: { il corvo: listener }
      explanation: 'Parla la volpe: è lei che dice «Canta». Il corvo ascolta.'
    - id: 106
      type: choice
      instruction: who-speaks
      prompt: 'Ivan dice a Nina: «Arriva Leo».'
      options: [Leo, Nina, Ivan]
      answer: Ivan
      hint: speaker
      wrongHints: { Nina: listener, Leo: inside }
      explanation: Parla Ivan. Nina ascolta e Leo è solo nominato.
    - id: 107
      type: choice
      instruction: who-speaks
      prompt: '«Grazie, Anna» risponde il cuoco.'
      options: [Anna, il cuoco]
      answer: il cuoco
      hint: speaker
      wrongHints: { Anna: inside }
      explanation: 'Parla il cuoco: è lui che risponde e ringrazia Anna.'
    - id: 108
      type: tapWord
      instruction: who-speaks
      prompt: 'Karim esclama: «Brava, Elena!»'
      options: [Karim, esclama, Brava, Elena]
      answer: Karim
      hint: speaker
      wrongHints: { Elena: inside }
      explanation: 'Parla Karim: è lui che esclama. «Elena» è tra le parole dette.'
    - id: 109
      type: tapWord
      instruction: who-speaks
      prompt: '«Aspettami, Marco!» grida Yara.'
      options: [Aspettami, Marco, grida, Yara]
      answer: Yara
      hint: speaker
      wrongHints: { Marco: inside }
      explanation: 'Parla Yara: è lei che grida. «Marco» è tra le parole dette.'
    - id: 110
      type: tapWord
      instruction: who-speaks
      prompt: 'Giulia sussurra a Paolo: «Guarda!»'
      options: [Giulia, sussurra, a, Paolo, Guarda]
      answer: Giulia
      hint: speaker
      wrongHints: { Paolo: listener }
      explanation: 'Parla Giulia: è lei che sussurra. Paolo ascolta.'
    - id: 111
      type: tapWord
      instruction: who-speaks
      prompt: '«Giochiamo?» chiede Luca a Irene.'
      options: [Giochiamo, chiede, Luca, a, Irene]
      answer: Luca
      hint: speaker
      wrongHints: { Irene: listener }
      explanation: 'Parla Luca: è lui che fa la domanda. Irene ascolta.'
    - id: 112
      type: tapWord
      instruction: who-speaks
      prompt: 'Amina racconta: «Davide ha un criceto».'
      options: [Amina, racconta, Davide, ha, un, criceto]
      answer: Amina
      hint: speaker
      wrongHints: { Davide: inside, criceto: inside }
      explanation: 'Parla Amina: è lei che racconta. «Davide» è tra le parole dette.'
  2:
    - id: 201
      type: tapWord
      instruction: spoken-words
      prompt: 'La maestra dice: «Aprite il libro».'
      options: [La maestra, dice, Aprite il libro]
      answer: Aprite il libro
      hint: spoken
      wrongHints: { La maestra: outside, dice: outside }
      explanation: 'La maestra dice «Aprite il libro»: sono le parole tra virgolette.'
    - id: 202
      type: tapWord
      instruction: spoken-words
      prompt: '«Che bel sole!» esclama Tommaso.'
      options: [Che bel sole, esclama, Tommaso]
      answer: Che bel sole
      hint: spoken
      wrongHints: { esclama: outside, Tommaso: outside }
      explanation: 'Tommaso dice «Che bel sole»: sono le parole tra virgolette.'
    - id: 203
      type: tapWord
      instruction: spoken-words
      prompt: 'Al mercato Yuki chiede: «Quanto costa?»'
      options: [Al mercato, Yuki, chiede, Quanto costa]
      answer: Quanto costa
      hint: spoken
      wrongHints: { Al mercato: outside, Yuki: outside, chiede: outside }
      explanation: 'Yuki dice «Quanto costa?»: sono le parole tra virgolette.'
    - id: 204
      type: tapWord
      instruction: spoken-words
      prompt: '«Buonanotte» sussurra il papà a Sofia.'
      options: [Buonanotte, sussurra, il papà, a Sofia]
      answer: Buonanotte
      hint: spoken
      wrongHints: { sussurra: outside, il papà: outside, a Sofia: outside }
      explanation: 'Il papà dice soltanto «Buonanotte»: è la parola tra virgolette.'
    - id: 205
      type: tapWord
      instruction: spoken-words
      prompt: 'Il gufo sbadiglia e dice: «Ho sonno».'
      options: [Il gufo, sbadiglia, e dice, Ho sonno]
      answer: Ho sonno
      hint: spoken
      wrongHints: { Il gufo: outside, sbadiglia: outside, e dice: outside }
      explanation: 'Il gufo dice «Ho sonno»: sono le parole tra virgolette.'
    - id: 206
      type: tapWord
      instruction: spoken-words
      prompt: "«Si parte!» annuncia l'autista ai bambini."
      options: [Si parte, annuncia, l'autista, ai bambini]
      answer: Si parte
      hint: spoken
      wrongHints: { annuncia: outside, l'autista: outside, ai bambini: outside }
      explanation: "L'autista dice «Si parte»: sono le parole tra virgolette."
    - id: 207
      type: choice
      instruction: spoken-words
      prompt: 'Nadia dice: «Mi piace la neve».'
      options: [Dice mi piace la neve, Nadia dice, Mi piace la neve]
      answer: Mi piace la neve
      hint: spoken
      wrongHints: { Nadia dice: outside, Dice mi piace la neve: outside }
      explanation: 'Le parole esatte di Nadia sono tra virgolette: «Mi piace la neve».'
    - id: 208
      type: choice
      instruction: spoken-words
      prompt: '«Ho vinto!» grida Samir felice.'
      options: [Grida Samir felice, 'Ho vinto, grida', Ho vinto]
      answer: Ho vinto
      hint: spoken
      wrongHints: { 'Ho vinto, grida': outside, Grida Samir felice: outside }
      explanation: 'Le parole esatte di Samir sono tra virgolette: «Ho vinto».'
    - id: 209
      type: choice
      instruction: spoken-words
      prompt: 'La dottoressa sorride e dice: «Stai bene».'
      options: [Stai bene, Sorride e dice, La dottoressa sorride]
      answer: Stai bene
      hint: spoken
      wrongHints: { Sorride e dice: outside, La dottoressa sorride: outside }
      explanation: 'Le parole esatte della dottoressa sono tra virgolette: «Stai bene».'
    - id: 210
      type: choice
      instruction: spoken-words
      prompt: '«Chi bussa?» domanda la nonna dalla cucina.'
      options: [Domanda la nonna, 'Chi bussa?', 'Chi bussa dalla cucina?']
      answer: Chi bussa?
      hint: spoken
      wrongHints: { 'Chi bussa dalla cucina?': outside, Domanda la nonna: outside }
      explanation: 'Le parole esatte della nonna sono tra virgolette: «Chi bussa?»'
    - id: 211
      type: choice
      instruction: spoken-words
      prompt: "Il pirata urla dalla nave: «Vedo un'isola!»"
      options: [Il pirata urla, Dalla nave vedo un'isola, Vedo un'isola]
      answer: Vedo un'isola
      hint: spoken
      wrongHints: { Dalla nave vedo un'isola: outside, Il pirata urla: outside }
      explanation: "Le parole esatte del pirata sono tra virgolette: «Vedo un'isola»."
    - id: 212
      type: choice
      instruction: spoken-words
      prompt: 'Bruno risponde alla zia: «Arrivo subito».'
      options: [Bruno risponde, 'Zia, arrivo subito', Arrivo subito]
      answer: Arrivo subito
      hint: spoken
      wrongHints: { 'Zia, arrivo subito': outside, Bruno risponde: outside }
      explanation: 'Le parole esatte di Bruno sono tra virgolette: «Arrivo subito».'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-mark
      prompt: Marta dice___ «Oggi piove».
      options: ['?', ':', '.']
      answer: ':'
      hint: around
      wrongHints: { '?': question }
      explanation: 'Dopo «dice» vanno i due punti: annunciano le parole di Marta.'
    - id: 302
      type: gapDrag
      instruction: gap-mark
      prompt: 'Leo chiede: «Dove abiti___»'
      options: [':', '?', ',']
      answer: '?'
      hint: around
      wrongHints: { ':': question, ',': question }
      explanation: '«Dove abiti?» è una domanda: finisce con il punto interrogativo.'
    - id: 303
      type: gapDrag
      instruction: gap-mark
      prompt: Il papà chiede___ «Chi apparecchia?»
      options: ['?', ':', '.']
      answer: ':'
      hint: around
      wrongHints: { '?': question }
      explanation: Dopo «chiede» vanno i due punti. La domanda è dentro le virgolette.
    - id: 304
      type: gapDrag
      instruction: gap-mark
      prompt: '«Quando partiamo___» domanda Amina.'
      options: ['?', '.', ':']
      answer: '?'
      hint: around
      wrongHints: { ':': question, '.': question }
      explanation: '«Quando partiamo?» è una domanda: finisce con il punto interrogativo.'
    - id: 305
      type: choice
      instruction: whats-missing
      prompt: Il cuoco annuncia «La cena è pronta».
      options: [le virgolette, il punto interrogativo, i due punti]
      answer: i due punti
      hint: around
      wrongHints: { le virgolette: pair, il punto interrogativo: question }
      explanation: Dopo «annuncia» mancano i due punti, che introducono le parole del cuoco.
    - id: 306
      type: choice
      instruction: whats-missing
      prompt: 'Emma esclama: Che bella festa!'
      options: [il punto interrogativo, i due punti, le virgolette]
      answer: le virgolette
      hint: around
      wrongHints: { il punto interrogativo: question }
      explanation: 'Le parole di Emma vanno tra virgolette: «Che bella festa!»'
    - id: 307
      type: choice
      instruction: whats-missing
      prompt: 'Il mago dice: «ecco il coniglio».'
      options: [una maiuscola, i due punti, le virgolette]
      answer: una maiuscola
      hint: around
      wrongHints: { le virgolette: pair }
      explanation: 'Le parole dette cominciano con la maiuscola: «Ecco il coniglio».'
    - id: 308
      type: choice
      instruction: whats-missing
      prompt: 'Nico domanda: «Chi ha la colla»'
      options: [le virgolette, i due punti, il punto interrogativo]
      answer: il punto interrogativo
      hint: around
      wrongHints: { le virgolette: pair }
      explanation: 'Nico fa una domanda: «Chi ha la colla?» Serve il punto interrogativo.'
    - id: 309
      type: choice
      instruction: choose-punctuated
      prompt: Ugo dice di avere freddo.
      options: ['Ugo dice: «Ho freddo».', '«Ugo dice»: Ho freddo.', 'Ugo dice: «Ho freddo.']
      answer: 'Ugo dice: «Ho freddo».'
      silentOptions: yes
      hint: around
      wrongHints: { '«Ugo dice»: Ho freddo.': outside, 'Ugo dice: «Ho freddo.': pair }
      explanation: Le virgolette si aprono prima di «Ho» e si chiudono dopo «freddo».
    - id: 310
      type: choice
      instruction: choose-punctuated
      prompt: Lia saluta tutti.
      options: ['Lia dice: «Ciao a tutti».', 'Lia: «dice Ciao a tutti».', 'Lia dice: Ciao a tutti».']
      answer: 'Lia dice: «Ciao a tutti».'
      silentOptions: yes
      hint: around
      wrongHints: { 'Lia: «dice Ciao a tutti».': outside, 'Lia dice: Ciao a tutti».': pair }
      explanation: Dopo «dice» vanno i due punti. Tra virgolette c'è solo «Ciao a tutti».
    - id: 311
      type: choice
      instruction: choose-punctuated
      prompt: Omar vuole sapere chi viene.
      options: ['Omar chiede: «Chi viene?»', 'Omar chiede? «Chi viene».', '«Omar chiede: Chi viene?»']
      answer: 'Omar chiede: «Chi viene?»'
      silentOptions: yes
      hint: around
      wrongHints: { 'Omar chiede? «Chi viene».': question, '«Omar chiede: Chi viene?»': outside }
      explanation: La domanda «Chi viene?» sta tra virgolette, con il punto interrogativo.
    - id: 312
      type: choice
      instruction: choose-punctuated
      prompt: Eva avvisa che è pronta.
      options: [Sono pronta «dice Eva»., '«Sono pronta dice Eva.', '«Sono pronta» dice Eva.']
      answer: '«Sono pronta» dice Eva.'
      silentOptions: yes
      hint: around
      wrongHints: { Sono pronta «dice Eva».: outside, '«Sono pronta dice Eva.': pair }
      explanation: 'Tra virgolette vanno solo le parole di Eva: «Sono pronta».'
