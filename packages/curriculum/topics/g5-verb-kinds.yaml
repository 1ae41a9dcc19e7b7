title: Verbi transitivi, intransitivi e riflessivi
order: 4
picture: mirror
restsOn: [g3-direct-object, g3-pronouns]
rule: Un verbo è transitivo se l'azione passa su un complemento oggetto. È intransitivo se non passa su un oggetto. È riflessivo se il soggetto fa l'azione su se stesso.
instructions:
  tap-transitive: Tocca il verbo transitivo.
  tap-intransitive: Tocca il verbo intransitivo.
  tap-reflexive: Tocca il verbo riflessivo.
  make-reflexive: Metti il pronome che rende riflessivo il verbo.
  precise: Tocca la risposta più precisa.
hints:
  object: 'Se le parole dopo il verbo rispondono a «chi?» o «che cosa?», il verbo è transitivo.'
  not-object: Le parole che dicono dove, quando, a chi o con chi non sono un complemento oggetto.
  has-object: "Guarda bene: qui qualcuno o qualcosa riceve l'azione, senza preposizione."
  self: L'azione torna su chi la fa? Prova con parole come «me stesso» o «se stesso».
  other: "Qui l'azione non torna su chi la fa: passa su qualcun altro."
  person: Guarda il soggetto. Il pronome deve indicare proprio la stessa persona.
  steps: Chiediti se qualcuno riceve l'azione. Se sì, è il soggetto stesso o un altro?
  subject: "Cerca prima chi fa l'azione: il soggetto può stare anche dopo il verbo."
  something: 'Prova ogni verbo con «io» davanti e «qualcosa» o «qualcuno» dopo. Si può dire?'
  needs-pronoun: Un verbo riflessivo ha un pronome come «mi», «ti» o «si». In questa frase c'è?
  not-verb: "Questo non è un verbo. Cerca prima le parole che dicono un'azione."
  no-object: "Di' soggetto e verbo, poi chiedi «che cosa?». Se non c'è risposta, è intransitivo."
  preposition: 'Guarda le parole dopo il verbo. Un complemento oggetto non ha la preposizione.'
  neither: "Cerca l'azione che non passa su un oggetto e non torna su chi la fa."
  does-or-receives: "Guarda il nome dopo il verbo: indica chi fa l'azione o chi la riceve?"
lessons:
  1:
    schema:
      - picture: right-arrow
        term: transitivo
        test: "L'azione passa su un oggetto: chi? Che cosa?"
        example: Eva <lancia:verbo> <la palla:complemento>.
      - picture: stop-sign
        term: intransitivo
        test: Non ha un oggetto. Puoi chiedere solo dove, quando, a chi…
        example: Eva <passeggia:verbo> nel parco.
    steps:
      - lapis: 'Dico soggetto e verbo, poi chiedo: Eva spinge che cosa?'
        show: Eva <spinge:verbo> <che cosa?>
        picture: shopping-cart
        silent: yes
      - lapis: "Il carrello! L'azione passa su un oggetto: il verbo è transitivo."
        show: 'Eva <spinge:verbo>

          <il carrello:complemento>.'
        picture: shopping-cart
        silent: yes
      - lapis: Eva passeggia che cosa? Non si può dire. Questo verbo è intransitivo.
        show: "Eva <passeggia:verbo>\nnel parco."
        picture: person-walking
    practice:
      lapis: "Ora prova tu. Chiedi «che cosa?»: con «beve» e «cuce» c'è la risposta."
      type: sort
      prompt: Com'è il verbo di ogni frase?
      groups: [Transitivo, Intransitivo]
      options: [Ugo viene da noi., Ugo beve il tè., Ugo cuce un bottone., Ugo sbadiglia.]
      answer: [Ugo beve il tè., Ugo cuce un bottone.]
      explanation: "Beve il tè, cuce un bottone: c'è un oggetto. «Sbadiglia» e «viene» non lo hanno."
  2:
    schema:
      - picture: mirror
        term: riflessivo
        test: Puoi dire «se stesso», «me stesso»? L'azione torna indietro.
        example: 'Eva <si sporca:verbo>: sporca se stessa.'
      - sign: pronome
        term: la stessa persona
        test: Io mi, tu ti, lui si, noi ci, voi vi, loro si.
        example: '<Io> <mi:pronome> sporco.'
      - picture: right-arrow
        term: non riflessivo
        test: Il pronome indica un'altra persona.
        example: '<Eva> <mi:pronome> sporca.'
    steps:
      - lapis: 'Eva lava chi? Me. Eva e io siamo due persone: non è riflessivo.'
        show: '<Eva> <mi:pronome> lava.'
        picture: soap
      - lapis: Cambio il pronome. Ora Eva lava chi? Se stessa.
        show: Eva lava <se stessa>.
        picture: soap
        silent: yes
      - lapis: "«Se stessa» si dice «si». L'azione torna su Eva: il verbo è riflessivo."
        show: Eva <si lava:verbo>.
        picture: mirror
    practice:
      lapis: 'Ora prova tu. Io sporco me stesso: con «io» metti «mi».'
      type: gapDrag
      prompt: Io ___ sporco di fango.
      options: [si, mi, ti]
      answer: mi
      explanation: «Io mi sporco» vuol dire che sporco me stesso.
  3:
    schema:
      - picture: mirror
        term: riflessivo
        test: "Controlla per primo: il soggetto fa l'azione su se stesso?"
        example: Eva <si asciuga:verbo>.
      - picture: right-arrow
        term: transitivo
        test: L'azione passa su un altro? Anche «mi» o «ti» è un oggetto.
        example: Eva <ti:complemento> <asciuga:verbo>.
      - picture: stop-sign
        term: intransitivo
        test: 'Nessun oggetto? Ricorda: il soggetto può stare dopo.'
        example: '<Parte:verbo> <la nave:soggetto>.'
    steps:
      - lapis: 'Prima domanda: Ugo saluta se stesso? No. Non è riflessivo.'
        show: Ugo <ci> saluta.
        picture: waving-hand
      - lapis: 'Seconda domanda: Ugo saluta chi? Noi. «Ci» vuol dire «noi».'
        show: Ugo saluta <noi:complemento>.
        picture: waving-hand
        silent: yes
      - lapis: "C'è un oggetto, ed è un altro: il verbo è transitivo."
        show: Ugo <ci:complemento> <saluta:verbo>.
        picture: waving-hand
        silent: yes
    practice:
      lapis: "Ora prova tu. Il sole è il soggetto e non c'è un oggetto: tocca «intransitivo»."
      type: choice
      prompt: Sorge il sole. Com'è il verbo?
      look: [Sorge]
      options: [transitivo, riflessivo, intransitivo]
      answer: intransitivo
      explanation: «Il sole» è il soggetto. «Sorge» non ha un complemento oggetto.
      signs: { Sorge: verbo }
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è transitivo o intransitivo?
      groups: [Transitivo, Intransitivo]
      options: [Leo arriva tardi., Ada lava la tazza., Ada va a casa., Leo apre la porta.]
      answer: [Ada lava la tazza., Leo apre la porta.]
      hint: object
      wrongHints: { Leo arriva tardi.: not-object, Ada va a casa.: not-object }
      clue: Ada lava che cosa? E si può «andare qualcosa»?
      clueMarks: [lava, va]
      explanation: '«La tazza» e «la porta» sono complementi oggetto. «A casa» e «tardi» dicono dove e quando.'
    - id: 102
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è transitivo o intransitivo?
      groups: [Transitivo, Intransitivo]
      options: [Omar taglia il pane., Mei chiama la zia., Mei parte con la zia., Omar cade sul prato.]
      answer: [Omar taglia il pane., Mei chiama la zia.]
      hint: object
      wrongHints: { Mei parte con la zia.: not-object, Omar cade sul prato.: not-object }
      clue: "«La zia» e «con la zia»: dove c'è una preposizione?"
      clueMarks: [la zia, con la zia]
      explanation: '«Il pane» e «la zia» sono complementi oggetto. «Cade» e «parte» non ne hanno uno.'
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Il verbo può avere un complemento oggetto?
      groups: [Transitivo, Intransitivo]
      options: [comprare, costruire, andare, nascere]
      answer: [comprare, costruire]
      hint: something
      clue: Si può «comprare qualcosa»? E «andare qualcosa»?
      clueMarks: [comprare, andare]
      explanation: Si compra e si costruisce qualcosa. «Andare» e «nascere» non hanno un oggetto.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Il verbo può avere un complemento oggetto?
      groups: [Transitivo, Intransitivo]
      options: [prendere, aiutare, arrivare, rompere]
      answer: [prendere, aiutare, rompere]
      hint: something
      clue: '«Io aiuto qualcuno» si può dire. E «io arrivo qualcuno»?'
      clueMarks: [aiutare]
      explanation: Si prende e si rompe qualcosa, si aiuta qualcuno. «Arrivare» non ha un oggetto.
    - id: 105
      type: choice
      instruction: choose-sentence
      picture: dog
      prompt: Quale frase ha un verbo transitivo?
      say: Quale frase ha un verbo transitivo?
      options: [Il cane esce di casa., Il cane abbaia in cortile., Il cane morde un osso.]
      answer: Il cane morde un osso.
      hint: object
      wrongHints: { Il cane abbaia in cortile.: not-object, Il cane esce di casa.: not-object }
      clue: «Esce che cosa?» non si dice. Prova con gli altri verbi.
      clueMarks: [morde, abbaia, esce]
      explanation: 'Morde che cosa? «Un osso» è il complemento oggetto: il verbo è transitivo.'
      signs: { morde: verbo, un osso: complemento }
    - id: 106
      type: choice
      instruction: choose-sentence
      picture: tulip x3
      prompt: Quale frase ha un verbo transitivo?
      say: Quale frase ha un verbo transitivo?
      options: [Sara resta in giardino., Sara cammina tra i fiori., Sara annaffia i fiori.]
      answer: Sara annaffia i fiori.
      hint: object
      wrongHints: { Sara cammina tra i fiori.: not-object, Sara resta in giardino.: not-object }
      clue: In quale frase i fiori ricevono l'azione di Sara?
      clueMarks: [annaffia, cammina, resta]
      explanation: 'Annaffia che cosa? «I fiori» è il complemento oggetto: il verbo è transitivo.'
      signs: { annaffia: verbo }
    - id: 107
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un verbo intransitivo?
      options: [Il treno parte alle sei., Il treno trasporta la legna., Il treno attraversa il ponte.]
      answer: Il treno parte alle sei.
      hint: no-object
      wrongHints: { Il treno trasporta la legna.: has-object, Il treno attraversa il ponte.: has-object }
      clue: Trasporta che cosa? La legna. Prova con gli altri verbi.
      clueMarks: [parte, trasporta, attraversa]
      explanation: '«Alle sei» dice quando. «Parte» non ha un complemento oggetto: è intransitivo.'
      signs: { parte: verbo }
    - id: 108
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un verbo intransitivo?
      options: [Ivan nuota nel lago., Ivan disegna una barca., Ivan guarda il lago.]
      answer: Ivan nuota nel lago.
      hint: no-object
      wrongHints: { Ivan guarda il lago.: has-object, Ivan disegna una barca.: has-object }
      clue: '«Il lago» e «nel lago»: quale dice dove?'
      clueMarks: [il lago, nel lago]
      explanation: '«Nel lago» dice dove. «Nuota» non ha un complemento oggetto: è intransitivo.'
      signs: { nuota: verbo }
    - id: 109
      type: tapWord
      instruction: tap-transitive
      prompt: Lia entra e saluta il maestro.
      options: [Lia, entra, e, saluta, il maestro]
      answer: saluta
      hint: object
      wrongHints: { Lia: not-verb, e: not-verb, il maestro: not-verb }
      clue: 'Si può «salutare qualcuno»? E «entrare qualcuno»?'
      clueMarks: [entra, saluta]
      explanation: 'Saluta chi? Il maestro: «saluta» è transitivo, mentre «entra» non ha un oggetto.'
      signs: { saluta: verbo, il maestro: complemento }
    - id: 110
      type: tapWord
      instruction: tap-transitive
      prompt: Il gatto vede un topo e scappa.
      options: [Il gatto, vede, un topo, e, scappa]
      answer: vede
      hint: object
      wrongHints: { Il gatto: not-verb, un topo: not-verb, e: not-verb }
      clue: Si può «vedere qualcosa»? E «scappare qualcosa»?
      clueMarks:
        - vede
        - scappa
      explanation: 'Vede che cosa? Un topo: «vede» è transitivo, mentre «scappa» non ha un oggetto.'
      signs: { vede: verbo, un topo: complemento }
    - id: 111
      type: tapWord
      instruction: tap-intransitive
      prompt: Amir torna a casa e prepara la cena.
      options: [Amir, torna, a casa, e, prepara, la cena]
      answer: torna
      hint: no-object
      wrongHints: { prepara: has-object, Amir: not-verb, a casa: not-verb, e: not-verb, la cena: not-verb }
      clue: Si può «preparare qualcosa»? E «tornare qualcosa»?
      clueMarks:
        - torna
        - prepara
      explanation: "«Torna» non ha un oggetto: «a casa» dice dove. «Prepara» ha l'oggetto «la cena»."
      signs: { torna: verbo }
    - id: 112
      type: tapWord
      instruction: tap-intransitive
      prompt: Nina legge un fumetto e sorride.
      options: [Nina, legge, un fumetto, e, sorride]
      answer: sorride
      hint: no-object
      wrongHints: { legge: has-object, Nina: not-verb, un fumetto: not-verb, e: not-verb }
      clue: Si può «leggere qualcosa»? E «sorridere qualcosa»?
      clueMarks:
        - legge
        - sorride
      explanation: "«Sorride» non ha un oggetto: è intransitivo. «Legge» ha l'oggetto «un fumetto»."
      signs: { sorride: verbo }
  2:
    - id: 201
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è riflessivo?
      groups: [Riflessivo, Non riflessivo]
      options: [Io mi pettino., Io ti pettino., Tu mi vesti., Tu ti vesti.]
      answer: [Io mi pettino., Tu ti vesti.]
      hint: self
      clue: '«Io ti pettino»: pettino me stesso o un altro?'
      clueMarks: [Io ti pettino]
      explanation: "In «io mi pettino» e «tu ti vesti» l'azione torna su chi la fa. Nelle altre frasi no."
    - id: 202
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è riflessivo?
      groups: [Riflessivo, Non riflessivo]
      options: [Noi vi laviamo., Leo ci asciuga., Leo si asciuga., Noi ci laviamo.]
      answer: [Leo si asciuga., Noi ci laviamo.]
      hint: self
      clue: '«Leo ci asciuga»: asciuga se stesso o noi?'
      clueMarks: [Leo ci asciuga]
      explanation: Leo asciuga se stesso, noi laviamo noi stessi. Nelle altre l'azione passa su altri.
    - id: 203
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è riflessivo?
      groups: [Riflessivo, Non riflessivo]
      options: [Voi vi coprite., Voi ci coprite., Ada vi copre., Ada lo copre.]
      answer: [Voi vi coprite.]
      hint: self
      clue: '«Ada vi copre»: chi copre? Chi viene coperto?'
      clueMarks: [Ada vi copre]
      explanation: Solo in «voi vi coprite» chi copre e chi viene coperto sono le stesse persone.
    - id: 204
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un verbo riflessivo?
      options: [Mei si guarda allo specchio., Mei la guarda allo specchio., Mei mi guarda allo specchio.]
      answer: Mei si guarda allo specchio.
      hint: self
      wrongHints: { Mei mi guarda allo specchio.: other, Mei la guarda allo specchio.: other }
      clue: «Mi guarda» è «guarda me». In quale frase Mei guarda se stessa?
      clueMarks: [guarda]
      explanation: «Si guarda» vuol dire «guarda se stessa». «Mi» e «la» indicano un'altra persona.
      signs: { si guarda: verbo }
    - id: 205
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un verbo riflessivo?
      options: [Io mi nascondo in soffitta., Ugo mi nasconde in soffitta., Io ti nascondo in soffitta.]
      answer: Io mi nascondo in soffitta.
      hint: self
      wrongHints: { Ugo mi nasconde in soffitta.: other, Io ti nascondo in soffitta.: other }
      clue: '«Mi» vuol dire «me», «ti» vuol dire «te». Chi nasconde chi?'
      clueMarks: [nascondo, nasconde]
      explanation: "«Io mi nascondo» vuol dire che nascondo me stesso: l'azione torna sul soggetto."
      signs: { mi nascondo: verbo }
    - id: 206
      type: choice
      instruction: choose-sentence
      picture: cat
      prompt: Quale frase ha un verbo riflessivo?
      say: Quale frase ha un verbo riflessivo?
      options: [Il gatto si lecca., Il gatto lo lecca., Il gatto ti lecca.]
      answer: Il gatto si lecca.
      hint: self
      wrongHints: { Il gatto ti lecca.: other, Il gatto lo lecca.: other }
      clue: '«Ti lecca» vuol dire «lecca te». E «si lecca»? E «lo lecca»?'
      clueMarks: [lecca]
      explanation: «Si lecca» vuol dire «lecca se stesso». Con «ti» e «lo» il gatto lecca un altro.
      signs: { si lecca: verbo }
    - id: 207
      type: gapDrag
      instruction: make-reflexive
      prompt: Dopo il bagno noi ___ asciughiamo.
      options: [vi, ci, si]
      answer: ci
      hint: person
      wrongHints: { vi: other }
      clue: Asciughiamo noi stessi. Quale pronome va con «noi»?
      clueMarks: [noi]
      explanation: «Noi ci asciughiamo» vuol dire che asciughiamo noi stessi.
      signs: { asciughiamo: verbo }
    - id: 208
      type: gapDrag
      instruction: make-reflexive
      picture: scarf
      prompt: Tu ___ copri con la sciarpa.
      say: Tu ___ copri con la sciarpa.
      options: [mi, ti, si]
      answer: ti
      hint: person
      wrongHints: { mi: other }
      clue: Copri te stesso. Quale pronome va con «tu»?
      clueMarks: [Tu]
      explanation: «Tu ti copri» vuol dire che copri te stesso.
      signs: { copri: verbo }
    - id: 209
      type: gapDrag
      instruction: make-reflexive
      picture: performing-arts
      prompt: Gli attori ___ truccano.
      say: Gli attori ___ truccano.
      options: [ci, li, si]
      answer: si
      hint: person
      wrongHints: { ci: other, li: other }
      clue: Truccano se stessi. Quale pronome va con «loro»?
      clueMarks: [Gli attori]
      explanation: «Gli attori si truccano» vuol dire che truccano se stessi.
      signs: { truccano: verbo }
    - id: 210
      type: gapDrag
      instruction: make-reflexive
      prompt: Voi ___ pesate sulla bilancia.
      options: [ci, vi, si]
      answer: vi
      hint: person
      wrongHints: { ci: other }
      clue: Pesate voi stessi. Quale pronome va con «voi»?
      clueMarks: [Voi]
      explanation: «Voi vi pesate» vuol dire che pesate voi stessi.
      signs: { pesate: verbo }
    - id: 211
      type: tapWord
      instruction: tap-reflexive
      prompt: Il papà mi chiama e io mi vesto.
      options: [Il papà, mi chiama, e, io, mi vesto]
      answer: mi vesto
      hint: self
      wrongHints: { mi chiama: other, Il papà: not-verb, e: not-verb, io: not-verb }
      clue: Chi mi chiama? Chi mi veste? Sono sempre io?
      clueMarks: [Il papà, io]
      explanation: «Mi vesto» vuol dire che vesto me stesso. In «mi chiama» l'azione la fa il papà.
      signs: { mi vesto: verbo }
    - id: 212
      type: tapWord
      instruction: tap-reflexive
      prompt: Tu ti prepari e la zia ti aspetta.
      options: [Tu, ti prepari, e, la zia, ti aspetta]
      answer: ti prepari
      hint: self
      wrongHints: { ti aspetta: other, Tu: not-verb, e: not-verb, la zia: not-verb }
      clue: Chi ti prepara? Chi ti aspetta? Sei sempre tu?
      clueMarks: [Tu, la zia]
      explanation: «Ti prepari» vuol dire che prepari te stesso. In «ti aspetta» l'azione la fa la zia.
      signs: { ti prepari: verbo }
  3:
    - id: 301
      type: choice
      instruction: precise
      picture: people-hugging
      prompt: La nonna mi abbraccia. Com'è il verbo?
      say: La nonna mi abbraccia. Com'è il verbo?
      look: [abbraccia]
      options: [riflessivo, transitivo, intransitivo]
      answer: transitivo
      hint: steps
      wrongHints: { riflessivo: self }
      clue: La nonna abbraccia chi? Se stessa o me?
      clueMarks: [abbraccia]
      explanation: "La nonna abbraccia me, non se stessa: «mi» è l'oggetto e il verbo è transitivo."
      signs: { abbraccia: verbo }
    - id: 302
      type: choice
      instruction: precise
      picture: owl
      prompt: Il gufo caccia i topi. Com'è il verbo?
      say: Il gufo caccia i topi. Com'è il verbo?
      look: [caccia]
      options: [transitivo, riflessivo, intransitivo]
      answer: transitivo
      hint: steps
      wrongHints: { riflessivo: needs-pronoun }
      clue: Il gufo caccia che cosa? Se stesso o altri animali?
      clueMarks: [caccia]
      explanation: 'Caccia che cosa? «I topi» è il complemento oggetto: il verbo è transitivo.'
      signs: { caccia: verbo }
    - id: 303
      type: choice
      instruction: precise
      prompt: Domani vi invito a casa. Com'è il verbo?
      look: [invito]
      options: [transitivo, intransitivo, riflessivo]
      answer: transitivo
      hint: steps
      wrongHints: { riflessivo: self }
      clue: Io invito chi? Me stesso o voi?
      clueMarks: [invito]
      explanation: "Io invito voi, non me stesso: «vi» è l'oggetto e il verbo è transitivo."
      signs: { invito: verbo }
    - id: 304
      type: choice
      instruction: precise
      picture: envelope
      prompt: È arrivato il postino. Com'è il verbo?
      say: È arrivato il postino. Com'è il verbo?
      look: [È arrivato]
      options: [riflessivo, transitivo, intransitivo]
      answer: intransitivo
      hint: subject
      wrongHints: { riflessivo: needs-pronoun }
      clue: Il postino fa l'azione o la riceve?
      clueMarks: [È arrivato]
      explanation: «Il postino» è il soggetto, non l'oggetto. «Arrivare» è intransitivo.
      signs: { È arrivato: verbo }
    - id: 305
      type: choice
      instruction: precise
      prompt: Il cane abbaia tutta la notte. Com'è il verbo?
      look: [abbaia]
      options: [intransitivo, transitivo, riflessivo]
      answer: intransitivo
      hint: steps
      wrongHints: { transitivo: not-object, riflessivo: needs-pronoun }
      clue: "«Tutta la notte» riceve l'azione o dice quanto dura?"
      clueMarks: [abbaia]
      explanation: «Tutta la notte» dice per quanto tempo. «Abbaia» non ha un complemento oggetto.
      signs: { abbaia: verbo }
    - id: 306
      type: choice
      instruction: precise
      picture: telephone
      prompt: Samir telefona alla zia. Com'è il verbo?
      say: Samir telefona alla zia. Com'è il verbo?
      look: [telefona]
      options: [intransitivo, riflessivo, transitivo]
      answer: intransitivo
      hint: preposition
      wrongHints: { transitivo: not-object, riflessivo: needs-pronoun }
      clue: «Alla zia» è «a» più «la zia». Può essere un oggetto?
      clueMarks:
        - alla zia
      explanation: '«Alla zia» ha la preposizione: non è un complemento oggetto. Il verbo è intransitivo.'
      signs: { telefona: verbo }
    - id: 307
      type: choice
      instruction: precise
      prompt: Dopo la corsa mi lavo. Com'è il verbo?
      look: [mi lavo]
      options: [transitivo, riflessivo, intransitivo]
      answer: riflessivo
      hint: steps
      wrongHints: { transitivo: self, intransitivo: self }
      clue: Chi lava? Io. E chi viene lavato?
      clueMarks: [mi lavo]
      explanation: "«Mi lavo» vuol dire che lavo me stesso: l'azione torna sul soggetto."
      signs: { mi lavo: verbo }
    - id: 308
      type: choice
      instruction: precise
      prompt: Yara si pettina in fretta. Com'è il verbo?
      look: [si pettina]
      options: [intransitivo, riflessivo, transitivo]
      answer: riflessivo
      hint: steps
      wrongHints: { transitivo: self, intransitivo: self }
      clue: 'Yara ha il pettine in mano. Di chi sono i capelli che pettina?'
      clueMarks: [si pettina]
      explanation: "«Si pettina» vuol dire «pettina se stessa»: l'azione torna sul soggetto."
      signs: { si pettina: verbo }
    - id: 309
      type: sort
      instruction: sort-sentences
      prompt: L'azione passa su un altro o torna sul soggetto?
      groups: [Transitivo, Riflessivo]
      options: [Mi vesto da pirata., Ugo ti spettina., Vesto la bambola., Ugo si spettina.]
      answer: [Ugo ti spettina., Vesto la bambola.]
      hint: self
      clue: '«Ugo ti spettina»: chi spettina? Chi è spettinato?'
      clueMarks: [Ugo ti spettina]
      explanation: '«Mi vesto» e «si spettina» tornano sul soggetto. Le altre azioni passano su un altro.'
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è transitivo o intransitivo?
      groups: [Transitivo, Intransitivo]
      options: [Vengono gli amici., Raccolgo una pera., Cade una pera., Aspetto gli amici.]
      answer: [Raccolgo una pera., Aspetto gli amici.]
      hint: subject
      wrongHints: { Raccolgo una pera.: does-or-receives, Aspetto gli amici.: does-or-receives }
      clue: Posso dire «una pera cade». La pera è il soggetto o l'oggetto?
      clueMarks: [Cade una pera]
      explanation: «Raccolgo» e «aspetto» hanno un oggetto. Dopo «cade» e «vengono» c'è invece il soggetto.
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è transitivo o intransitivo? Guarda la frase.
      groups: [Transitivo, Intransitivo]
      options: [La gita finisce qui., Ada inizia il disegno., Il film inizia ora., Io finisco il libro.]
      answer: [Ada inizia il disegno., Io finisco il libro.]
      hint: object
      wrongHints: { La gita finisce qui.: not-object, Il film inizia ora.: not-object }
      clue: Ada inizia che cosa? E il film inizia qualcosa?
      clueMarks: [inizia]
      explanation: «Il disegno» e «il libro» ricevono l'azione. Nelle altre frasi non c'è un oggetto.
    - id: 312
      type: tapWord
      instruction: tap-intransitive
      prompt: Omar si veste, prende lo zaino ed esce.
      options: [Omar, si veste, prende, lo zaino, ed, esce]
      answer: esce
      hint: neither
      wrongHints: { si veste: self, prende: has-object, Omar: not-verb, lo zaino: not-verb, ed: not-verb }
      clue: Si può «prendere qualcosa»? E «uscire qualcosa»?
      clueMarks:
        - prende
        - esce
      explanation: "«Esce» non ha un oggetto. «Prende» ha l'oggetto «lo zaino» e «si veste» è riflessivo."
      signs: { esce: verbo }
