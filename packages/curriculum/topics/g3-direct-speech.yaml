title: Il discorso diretto
order: 14
picture: speech-balloon
restsOn: [g2-punctuation, g2-subject-predicate]
rule: Il discorso diretto riporta le parole esatte di chi parla. Si scrive tra virgolette e comincia con la maiuscola. Se viene dopo un verbo come «dice», prima vanno i due punti.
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
  pair: 'Le virgolette vanno in coppia: si aprono prima delle parole dette, si chiudono dopo.'
  question: "Cerca se c'è una domanda e dove finisce. Il segno della domanda va solo lì."
  tells-or-asks: 'Leggi le parole dette: il personaggio racconta qualcosa o vuole sapere qualcosa?'
  verb: Hai scelto il verbo. Ora cerca chi fa quell'azione.
  full-stop: Il punto chiude la frase. Qui invece la frase continua con le parole dette.
  colon-there: 'I due punti vanno prima delle parole dette. Guarda dopo il verbo: ci sono già?'
  gap-job: "Guarda dov'è lo spazio. Lì il segno annuncia le parole dette o chiude una domanda?"
  checklist: 'Controlla una cosa alla volta: due punti, virgolette, maiuscola e segno finale.'
  quotes-there: 'Guarda prima e dopo le parole dette: le virgolette ci sono già?'
  only-spoken: 'Le virgolette si aprono e si chiudono. Dentro vanno solo le parole del personaggio.'
  own-mark: 'Tra virgolette vanno solo le parole del personaggio, con il loro segno finale.'
lessons:
  1:
    schema:
      - picture: speech-balloon
        term: le parole dette
        test: Stanno tra le virgolette. Un nome lì dentro non parla.
        example: 'Eva dice: <«Ciao, Ugo!»>'
      - picture: speaking-head
        term: chi parla
        test: 'Fuori dalle virgolette: chi dice, chiede, risponde?'
        example: '<Eva:soggetto> <dice:predicato>: «Ciao, Ugo!»'
      - picture: ear
        term: chi ascolta
        test: Ha davanti «a» oppure «al»? Allora ascolta.
        example: 'Eva dice <a Ugo>: «Ciao!»'
    steps:
      - lapis: Qui ci sono due nomi. Chi parla?
        show: «Corri, <Ugo>!» grida <Eva>.
      - lapis: 'Tolgo le parole tra virgolette: sono le parole dette.'
        show: «…» <grida:predicato> Eva.
        aloud: Grida Eva.
      - lapis: Chi grida? Eva! È lei che parla.
        show: «Corri, Ugo!» <grida:predicato> <Eva:soggetto>.
        silent: yes
    practice:
      lapis: 'Ora prova tu. Chi dice queste parole? Lo zio: tocca «lo zio».'
      type: choice
      prompt: 'Lo zio dice a Lia: «Entra».'
      options: [Lia, lo zio]
      answer: lo zio
      explanation: 'Parla lo zio: è lui che dice «Entra». Lia ascolta.'
      signs: { lo zio: soggetto, dice: predicato }
  2:
    schema:
      - picture: speech-balloon
        term: le parole dette
        test: Stanno in mezzo alle virgolette, come in un fumetto.
        example: 'Eva dice: «<Ho caldo>».'
      - picture: open-book
        term: le parole di chi racconta
        test: Stanno fuori dalle virgolette, prima oppure dopo.
        example: «Ho caldo» <dice Eva>.
    steps:
      - lapis: Cerco le parole esatte che dice la rana.
        show: 'La rana salta e dice:

          «Che bello stagno!»'
        picture: frog
      - lapis: 'Trovo le virgolette: qui si aprono e qui si chiudono.'
        show: 'La rana salta e dice:

          <«>Che bello stagno!<»>'
        picture: frog
        silent: yes
      - lapis: 'Tengo solo quello che sta in mezzo: sono le parole della rana.'
        show: «<Che bello stagno!>»
        picture: frog
    practice:
      lapis: 'Ora prova tu. Guarda tra le virgolette: tocca «Sono qui».'
      type: tapWord
      prompt: «Sono qui!» grida Lia.
      options: [Sono qui, grida, Lia]
      answer: Sono qui
      explanation: 'Lia dice «Sono qui»: sono le parole tra virgolette.'
  3:
    schema:
      - picture: right-arrow
        term: i due punti
        test: Vanno dopo «dice» o «chiede», prima delle parole dette.
        example: 'Eva <dice>: «Ho caldo».'
      - picture: speech-balloon
        term: le virgolette
        test: Si aprono e si chiudono, solo intorno alle parole dette.
        example: <«>Ho caldo<»> dice Eva.
      - picture: input-latin-uppercase
        term: la maiuscola
        test: Le parole dette cominciano con la lettera grande.
        example: 'Eva dice: «<H>o caldo».'
      - picture: red-question-mark
        term: il punto interrogativo
        test: È una domanda? Va in fondo, dentro le virgolette.
        example: 'Eva chiede: «Che ore sono<?>»'
    steps:
      - lapis: 'Bruno dice queste parole. Mancano i segni: li metto io.'
        show: Bruno dice <apro io>.
      - lapis: 'Dopo «dice» metto i due punti: ora parla Bruno.'
        show: 'Bruno <dice>: apro io.'
        silent: yes
      - lapis: Chiudo le sue parole tra virgolette e comincio con la maiuscola.
        show: 'Bruno dice: <«A>pro io<»>.'
        silent: yes
    practice:
      lapis: "Ora prova tu. Dopo «dice» non c'è nessun segno: tocca «i due punti»."
      type: choice
      prompt: Lia dice «Torno presto».
      options: [le virgolette, i due punti, una maiuscola]
      answer: i due punti
      explanation: Dopo «dice» mancano i due punti, che annunciano le parole di Lia.
levels:
  1:
    - id: 101
      type: choice
      instruction: who-speaks
      picture: cup-with-straw
      prompt: 'Sara dice a Omar: «Ho sete».'
      say: 'Sara dice a Omar: «Ho sete».'
      options: [Omar, Sara]
      answer: Sara
      hint: speaker
      wrongHints: { Omar: listener }
      clue: 'Copro «Ho sete». Chi lo dice a Omar?'
      clueMarks: [dice, a]
      explanation: 'Parla Sara: è lei che dice «Ho sete». Omar ascolta.'
      signs: { Sara: soggetto, dice: predicato }
    - id: 102
      type: choice
      instruction: who-speaks
      prompt: "Il nonno chiede: «Dov'è Lucia?»"
      options: [Lucia, il nonno]
      answer: il nonno
      hint: speaker
      wrongHints: { Lucia: inside }
      clue: Copro le parole tra virgolette. Chi chiede?
      clueMarks: [chiede]
      explanation: "Parla il nonno: è lui che chiede dov'è Lucia."
      signs: { Il nonno: soggetto, chiede: predicato }
    - id: 103
      type: choice
      instruction: who-speaks
      prompt: '«Pietro, vieni qui!» dice la mamma.'
      options: [Pietro, la mamma]
      answer: la mamma
      hint: speaker
      wrongHints: { Pietro: inside }
      clue: Copro «Pietro, vieni qui». Chi lo dice?
      clueMarks: [dice]
      explanation: 'Parla la mamma: è lei che chiama Pietro.'
      signs: { la mamma: soggetto, dice: predicato }
    - id: 104
      type: choice
      instruction: who-speaks
      prompt: '«Buongiorno!» dice Mei al postino.'
      options: [Mei, il postino]
      answer: Mei
      hint: speaker
      wrongHints: { il postino: listener }
      clue: 'Copro «Buongiorno». Chi lo dice al postino?'
      clueMarks: [dice, al]
      explanation: 'Parla Mei: è lei che dice «Buongiorno». Il postino ascolta.'
      signs: { Mei: soggetto, dice: predicato }
    - id: 105
      type: choice
      instruction: who-speaks
      prompt: 'La volpe dice al corvo: «Canta!»'
      options: [la volpe, il corvo]
      answer: la volpe
      hint: speaker
      wrongHints: { il corvo: listener }
      clue: 'Copro «Canta». Chi lo dice al corvo?'
      clueMarks: [dice, al]
      explanation: 'Parla la volpe: è lei che dice «Canta». Il corvo ascolta.'
      signs: { La volpe: soggetto, dice: predicato }
    - id: 106
      type: choice
      instruction: who-speaks
      prompt: 'Ivan dice a Nina: «Arriva Leo».'
      options: [Leo, Nina, Ivan]
      answer: Ivan
      hint: speaker
      wrongHints: { Nina: listener, Leo: inside }
      clue: 'Copro «Arriva Leo». Chi lo dice a Nina?'
      clueMarks: [dice, a]
      explanation: Parla Ivan. Nina ascolta e Leo è solo nominato.
      signs: { Ivan: soggetto, dice: predicato }
    - id: 107
      type: choice
      instruction: who-speaks
      prompt: '«Grazie, Anna» risponde il cuoco.'
      options: [Anna, il cuoco]
      answer: il cuoco
      hint: speaker
      wrongHints: { Anna: inside }
      clue: Copro «Grazie, Anna». Chi risponde?
      clueMarks: [risponde]
      explanation: 'Parla il cuoco: è lui che risponde e ringrazia Anna.'
      signs: { il cuoco: soggetto, risponde: predicato }
    - id: 108
      type: tapWord
      instruction: who-speaks
      prompt: 'Karim esclama: «Brava, Elena!»'
      options: [Karim, esclama, Brava, Elena]
      answer: Karim
      hint: speaker
      wrongHints: { Elena: inside, esclama: verb }
      clue: Copro «Brava, Elena». Chi lo esclama?
      clueMarks: [esclama]
      explanation: 'Parla Karim: è lui che esclama. «Elena» è tra le parole dette.'
      signs: { Karim: soggetto, esclama: predicato }
    - id: 109
      type: tapWord
      instruction: who-speaks
      prompt: '«Aspettami, Marco!» grida Yara.'
      options: [Aspettami, Marco, grida, Yara]
      answer: Yara
      hint: speaker
      wrongHints: { Marco: inside, grida: verb }
      clue: Copro «Aspettami, Marco». Chi lo grida?
      clueMarks: [grida]
      explanation: 'Parla Yara: è lei che grida. «Marco» è tra le parole dette.'
      signs: { Yara: soggetto, grida: predicato }
    - id: 110
      type: tapWord
      instruction: who-speaks
      prompt: 'Giulia sussurra a Paolo: «Guarda!»'
      options: [Giulia, sussurra, a, Paolo, Guarda]
      answer: Giulia
      hint: speaker
      wrongHints: { Paolo: listener, sussurra: verb }
      clue: «A Paolo» dice chi ascolta. Chi sussurra?
      clueMarks: [sussurra, a]
      explanation: 'Parla Giulia: è lei che sussurra. Paolo ascolta.'
      signs: { Giulia: soggetto, sussurra: predicato }
    - id: 111
      type: tapWord
      instruction: who-speaks
      prompt: '«Giochiamo?» chiede Luca a Irene.'
      options: [Giochiamo, chiede, Luca, a, Irene]
      answer: Luca
      hint: speaker
      wrongHints: { Irene: listener, chiede: verb }
      clue: «A Irene» dice chi ascolta. Chi chiede?
      clueMarks: [chiede, a]
      explanation: 'Parla Luca: è lui che fa la domanda. Irene ascolta.'
      signs: { Luca: soggetto, chiede: predicato }
    - id: 112
      type: tapWord
      instruction: who-speaks
      picture: hamster
      prompt: 'Amina racconta: «Davide ha un criceto».'
      say: 'Amina racconta: «Davide ha un criceto».'
      options: [Amina, racconta, Davide, ha, un, criceto]
      answer: Amina
      hint: speaker
      wrongHints: { Davide: inside, criceto: inside, racconta: verb }
      clue: Copro «Davide ha un criceto». Chi lo racconta?
      clueMarks: [racconta]
      explanation: 'Parla Amina: è lei che racconta. «Davide» è tra le parole dette.'
      signs: { Amina: soggetto, racconta: predicato }
  2:
    - id: 201
      type: tapWord
      instruction: spoken-words
      picture: open-book
      prompt: 'La maestra dice: «Aprite il libro».'
      say: 'La maestra dice: «Aprite il libro».'
      options: [La maestra, dice, Aprite il libro]
      answer: Aprite il libro
      hint: spoken
      wrongHints: { La maestra: outside, dice: outside }
      clue: Dopo «dice» si aprono le virgolette. Che cosa c'è dentro?
      clueMarks: [«, »]
      explanation: 'La maestra dice «Aprite il libro»: sono le parole tra virgolette.'
    - id: 202
      type: tapWord
      instruction: spoken-words
      picture: sun
      prompt: '«Che bel sole!» esclama Tommaso.'
      say: «Che bel sole!» esclama Tommaso.
      options: [Che bel sole, esclama, Tommaso]
      answer: Che bel sole
      hint: spoken
      wrongHints: { esclama: outside, Tommaso: outside }
      clue: '«Esclama» è fuori dalle virgolette. Che cosa dice Tommaso?'
      clueMarks: [«, »]
      explanation: 'Tommaso dice «Che bel sole»: sono le parole tra virgolette.'
    - id: 203
      type: tapWord
      instruction: spoken-words
      prompt: 'Al mercato Yuki chiede: «Quanto costa?»'
      options: [Al mercato, Yuki, chiede, Quanto costa]
      answer: Quanto costa
      hint: spoken
      wrongHints: { Al mercato: outside, Yuki: outside, chiede: outside }
      clue: '«Al mercato» è fuori dalle virgolette. Che cosa chiede Yuki?'
      clueMarks: [«, »]
      explanation: 'Yuki dice «Quanto costa?»: sono le parole tra virgolette.'
    - id: 204
      type: tapWord
      instruction: spoken-words
      prompt: «Il papà dorme» sussurra Sofia a Leo.
      options: [Il papà dorme, sussurra, Sofia, a Leo]
      answer: Il papà dorme
      hint: spoken
      wrongHints: { sussurra: outside, Sofia: outside, a Leo: outside }
      clue: '«Sussurra» è fuori dalle virgolette. Che cosa sente Leo?'
      clueMarks: [«, »]
      explanation: 'Sofia dice soltanto «Il papà dorme»: sono le parole tra virgolette.'
    - id: 205
      type: tapWord
      instruction: spoken-words
      picture: owl
      prompt: 'Il gufo sbadiglia e dice: «Ho sonno».'
      say: 'Il gufo sbadiglia e dice: «Ho sonno».'
      options: [Il gufo, sbadiglia, e dice, Ho sonno]
      answer: Ho sonno
      hint: spoken
      wrongHints: { Il gufo: outside, sbadiglia: outside, e dice: outside }
      clue: '«Sbadiglia» è fuori dalle virgolette. Che cosa dice il gufo?'
      clueMarks: [«, »]
      explanation: 'Il gufo dice «Ho sonno»: sono le parole tra virgolette.'
    - id: 206
      type: tapWord
      instruction: spoken-words
      picture: bus
      prompt: "«Si parte!» annuncia l'autista ai bambini."
      say: «Si parte!» annuncia l'autista ai bambini.
      options: [Si parte, annuncia, l'autista, ai bambini]
      answer: Si parte
      hint: spoken
      wrongHints: { annuncia: outside, l'autista: outside, ai bambini: outside }
      clue: "«Annuncia» è fuori dalle virgolette. Che cosa dice l'autista?"
      clueMarks: [«, »]
      explanation: "L'autista dice «Si parte»: sono le parole tra virgolette."
    - id: 207
      type: choice
      instruction: spoken-words
      prompt: 'Nadia dice: «Mi piace la neve».'
      options: [Dice mi piace la neve, Nadia dice, Mi piace la neve]
      answer: Mi piace la neve
      hint: spoken
      wrongHints: { Nadia dice: outside, Dice mi piace la neve: outside }
      clue: «Dice» è fuori dalle virgolette. Che cosa resta dentro?
      clueMarks: [«, »]
      explanation: 'Le parole esatte di Nadia sono tra virgolette: «Mi piace la neve».'
    - id: 208
      type: choice
      instruction: spoken-words
      prompt: '«Ho vinto!» grida Samir felice.'
      options: [Grida Samir felice, 'Ho vinto, grida', Ho vinto]
      answer: Ho vinto
      hint: spoken
      wrongHints: { 'Ho vinto, grida': outside, Grida Samir felice: outside }
      clue: «Grida» è fuori dalle virgolette. Che cosa resta dentro?
      clueMarks: [«, »]
      explanation: 'Le parole esatte di Samir sono tra virgolette: «Ho vinto».'
    - id: 209
      type: choice
      instruction: spoken-words
      prompt: 'La dottoressa sorride e dice: «Stai bene».'
      options: [Stai bene, Sorride e dice, La dottoressa sorride]
      answer: Stai bene
      hint: spoken
      wrongHints: { Sorride e dice: outside, La dottoressa sorride: outside }
      clue: '«Sorride» è fuori dalle virgolette. Che cosa dice la dottoressa?'
      clueMarks: [«, »]
      explanation: 'Le parole esatte della dottoressa sono tra virgolette: «Stai bene».'
    - id: 210
      type: choice
      instruction: spoken-words
      prompt: '«Chi bussa?» domanda la nonna dalla cucina.'
      options: [Domanda la nonna, 'Chi bussa?', 'Chi bussa dalla cucina?']
      answer: Chi bussa?
      hint: spoken
      wrongHints: { 'Chi bussa dalla cucina?': outside, Domanda la nonna: outside }
      clue: «Dalla cucina» è dentro o fuori dalle virgolette?
      clueMarks: [«, »]
      explanation: 'Le parole esatte della nonna sono tra virgolette: «Chi bussa?»'
    - id: 211
      type: choice
      instruction: spoken-words
      prompt: "Il pirata urla dalla nave: «Vedo un'isola!»"
      options: [Il pirata urla, Dalla nave vedo un'isola, Vedo un'isola]
      answer: Vedo un'isola
      hint: spoken
      wrongHints: { Dalla nave vedo un'isola: outside, Il pirata urla: outside }
      clue: «Dalla nave» è dentro o fuori dalle virgolette?
      clueMarks: [«, »]
      explanation: "Le parole esatte del pirata sono tra virgolette: «Vedo un'isola»."
    - id: 212
      type: choice
      instruction: spoken-words
      prompt: 'Bruno risponde alla zia: «Arrivo subito».'
      options: [Bruno risponde, 'Zia, arrivo subito', Arrivo subito]
      answer: Arrivo subito
      hint: spoken
      wrongHints: { 'Zia, arrivo subito': outside, Bruno risponde: outside }
      clue: La parola «zia» è dentro o fuori dalle virgolette?
      clueMarks: [«, »]
      explanation: 'Le parole esatte di Bruno sono tra virgolette: «Arrivo subito».'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-mark
      prompt: Marta dice___ «Oggi piove».
      options: ['?', ':', '.']
      answer: ':'
      hint: gap-job
      wrongHints: { '?': question, '.': full-stop }
      clue: Dopo «dice» parla Marta. Quale segno lo annuncia?
      clueMarks: [«Oggi piove»]
      explanation: 'Dopo «dice» vanno i due punti: annunciano le parole di Marta.'
    - id: 302
      type: gapDrag
      instruction: gap-mark
      prompt: 'Leo chiede: «Dove abiti___»'
      options: [':', '?', ',']
      answer: '?'
      hint: gap-job
      wrongHints: { ':': tells-or-asks, ',': tells-or-asks }
      clue: 'Leo aspetta una risposta. Quale segno lo fa capire?'
      clueMarks: [chiede, Dove]
      explanation: '«Dove abiti?» è una domanda: finisce con il punto interrogativo.'
    - id: 303
      type: gapDrag
      instruction: gap-mark
      prompt: Il papà chiede___ «Chi apparecchia?»
      options: ['?', ':', '.']
      answer: ':'
      hint: gap-job
      wrongHints: { '?': question, '.': full-stop }
      clue: La domanda ha già il suo segno. Quale segno la annuncia?
      clueMarks: [«Chi apparecchia?»]
      explanation: Dopo «chiede» vanno i due punti. La domanda è dentro le virgolette.
    - id: 304
      type: gapDrag
      instruction: gap-mark
      prompt: '«Quando partiamo___» domanda Amina.'
      options: ['?', '.', ':']
      answer: '?'
      hint: gap-job
      wrongHints: { ':': tells-or-asks, '.': tells-or-asks }
      clue: 'Amina vuole sapere quando si parte. Quale segno lo fa capire?'
      clueMarks: [Quando, domanda]
      explanation: '«Quando partiamo?» è una domanda: finisce con il punto interrogativo.'
    - id: 305
      type: choice
      instruction: whats-missing
      prompt: Il cuoco annuncia «La cena è pronta».
      options: [le virgolette, il punto interrogativo, i due punti]
      answer: i due punti
      hint: checklist
      wrongHints: { le virgolette: quotes-there, il punto interrogativo: question }
      clue: "Guardo subito dopo «annuncia»: c'è un segno?"
      clueMarks: [annuncia]
      explanation: Dopo «annuncia» mancano i due punti, che introducono le parole del cuoco.
    - id: 306
      type: choice
      instruction: whats-missing
      prompt: 'Emma esclama: Che bella festa!'
      options: [il punto interrogativo, i due punti, le virgolette]
      answer: le virgolette
      hint: checklist
      wrongHints: { il punto interrogativo: question, i due punti: colon-there }
      clue: 'Emma dice «Che bella festa». Quali segni vanno intorno?'
      clueMarks: [Che bella festa]
      explanation: 'Le parole di Emma vanno tra virgolette: «Che bella festa!»'
    - id: 307
      type: choice
      instruction: whats-missing
      prompt: 'Il mago dice: «ecco il coniglio».'
      options: [una maiuscola, i due punti, le virgolette]
      answer: una maiuscola
      hint: checklist
      wrongHints: { le virgolette: quotes-there, i due punti: colon-there }
      clue: 'Guardo la prima parola del mago: come comincia?'
      clueMarks: [<e>cco]
      explanation: 'Le parole dette cominciano con la maiuscola: «Ecco il coniglio».'
    - id: 308
      type: choice
      instruction: whats-missing
      prompt: 'Nico domanda: «Chi ha la colla»'
      options: [le virgolette, i due punti, il punto interrogativo]
      answer: il punto interrogativo
      hint: checklist
      wrongHints: { le virgolette: quotes-there, i due punti: colon-there }
      clue: Nico aspetta una risposta. Che segno c'è dopo «colla»?
      clueMarks: [domanda, colla]
      explanation: 'Nico fa una domanda: «Chi ha la colla?» Serve il punto interrogativo.'
    - id: 309
      type: choice
      instruction: choose-punctuated
      prompt: Ugo dice di avere freddo.
      options: ['Ugo dice: «Ho freddo».', '«Ugo dice»: Ho freddo.', 'Ugo dice: «Ho freddo.']
      answer: 'Ugo dice: «Ho freddo».'
      silentOptions: yes
      hint: only-spoken
      wrongHints: { '«Ugo dice»: Ho freddo.': outside, 'Ugo dice: «Ho freddo.': pair }
      clue: Quali parole escono dalla bocca di Ugo? Dove finiscono?
      clueMarks: [Ho freddo]
      explanation: Le virgolette si aprono prima di «Ho» e si chiudono dopo «freddo».
    - id: 310
      type: choice
      instruction: choose-punctuated
      prompt: Lia saluta tutti.
      options: ['Lia dice: «Ciao a tutti».', 'Lia: «dice Ciao a tutti».', 'Lia dice: Ciao a tutti».']
      answer: 'Lia dice: «Ciao a tutti».'
      silentOptions: yes
      hint: only-spoken
      wrongHints: { 'Lia: «dice Ciao a tutti».': outside, 'Lia dice: Ciao a tutti».': pair }
      clue: La parola «dice» esce dalla bocca di Lia? E «ciao»?
      clueMarks: [Ciao a tutti]
      explanation: Dopo «dice» vanno i due punti. Tra virgolette c'è solo «Ciao a tutti».
    - id: 311
      type: choice
      instruction: choose-punctuated
      prompt: Omar vuole sapere chi viene.
      options: ['Omar chiede: «Chi viene?»', 'Omar chiede? «Chi viene».', '«Omar chiede: Chi viene?»']
      answer: 'Omar chiede: «Chi viene?»'
      silentOptions: yes
      hint: own-mark
      wrongHints: { 'Omar chiede? «Chi viene».': question, '«Omar chiede: Chi viene?»': outside }
      clue: La domanda è solo «Chi viene». Quali segni ha intorno?
      clueMarks: [Chi viene]
      explanation: La domanda «Chi viene?» sta tra virgolette, con il punto interrogativo.
    - id: 312
      type: choice
      instruction: choose-punctuated
      prompt: Eva avvisa che è pronta.
      options: [Sono pronta «dice Eva»., '«Sono pronta dice Eva.', '«Sono pronta» dice Eva.']
      answer: '«Sono pronta» dice Eva.'
      silentOptions: yes
      hint: only-spoken
      wrongHints: { Sono pronta «dice Eva».: outside, '«Sono pronta dice Eva.': pair }
      clue: 'Quali parole escono dalla bocca di Eva? Dove finiscono?'
      clueMarks: [Sono pronta]
      explanation: 'Tra virgolette vanno solo le parole di Eva: «Sono pronta».'
