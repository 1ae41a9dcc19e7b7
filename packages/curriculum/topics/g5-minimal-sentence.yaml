title: La frase minima
order: 14
picture: scissors
restsOn: [g2-subject-predicate, g3-direct-object]
rule: 'La frase minima ha solo i pezzi necessari: il predicato e il soggetto. Alcuni verbi vogliono anche un complemento. Gli altri pezzi sono espansioni: se li togli, la frase resta completa.'
instructions:
  tap-expansions: Tocca tutte le espansioni.
  tap-minimal: Tocca tutti i pezzi della frase minima.
  tap-needed: Tocca il complemento necessario al verbo.
  complete: Completa la frase minima.
  label: Metti su ogni pezzo la sua etichetta.
  tap-subject: Tocca il soggetto.
hints:
  core: "Questo pezzo dice l'azione o chi la fa: senza, la frase perde una parte necessaria."
  extra: "Qui c'è una notizia in più: il verbo non ne ha bisogno."
  missing: "Cerca l'azione e chi la fa: servono tutti e due."
  stop: Di' solo il soggetto e il verbo, poi fermati. Resta una domanda senza risposta?
  not-complement: Il soggetto e il predicato non sono complementi. Guarda gli altri pezzi.
  order: "Il predicato è il verbo. Il soggetto fa l'azione e può stare anche dopo il verbo."
  agree: 'Cambia il verbo da singolare a plurale, o al contrario: il soggetto cambia con lui.'
  anything-else: "Trova il soggetto e il predicato. Nella frase c'è anche una notizia in più?"
  what-is-left: Trova prima il predicato e il soggetto. Poi guarda che cosa resta nella frase.
  keep-core: Cerca l'azione e chi la fa. Lascia fuori ogni notizia in più.
  open-question: Di' solo il soggetto e il verbo. Che domanda ti viene? Cerca il pezzo che risponde.
  three-roles: Il predicato è il verbo. Il soggetto fa l'azione. Ogni altro pezzo è un complemento.
lessons:
  1:
    schema:
      - sign: predicato
        term: predicato
        test: Qual è l'azione? Non si può togliere.
        example: La rana <salta:predicato> nel fosso.
      - sign: soggetto
        term: soggetto
        test: Chi fa l'azione? Resta con il predicato.
        example: '<La rana:soggetto> salta nel fosso.'
      - sign: complemento
        term: espansione
        test: 'Coprila: la frase resta completa? È una notizia in più.'
        example: La rana salta <nel fosso:complemento>.
      - picture: scissors
        term: frase minima
        test: 'Togli tutte le espansioni: che cosa resta?'
        example: '<La rana:soggetto> <salta:predicato>.'
    steps:
      - lapis: "Copro «di sera». La frase resta completa: è un'espansione."
        show: "<Di sera> il gufo\nvola nel bosco."
        picture: owl
        aloud: Il gufo vola nel bosco.
      - lapis: "Copro «nel bosco». Resta completa: è un'altra espansione."
        show: "Il gufo vola\n<nel bosco>."
        picture: owl
        aloud: Il gufo vola.
      - lapis: "Ora restano solo chi fa l'azione e l'azione: è la frase minima."
        show: '<Il gufo:soggetto> <vola:predicato>.'
        picture: owl
    practice:
      lapis: "Ora prova tu. «Eva balla» è già completa: tocca l'espansione «in palestra»."
      type: tapWord
      prompt: Eva balla in palestra.
      options: [Eva, balla, in palestra]
      answer: in palestra
      explanation: «Eva balla» è già completa. «In palestra» aggiunge solo dove.
      signs: { Eva: soggetto, balla: predicato }
  2:
    schema:
      - sign: predicato
        term: verbo che basta
        test: "Di' soggetto e verbo: non manca niente? La frase è completa."
        example: Eva <ride:predicato>.
      - sign: complemento
        term: complemento necessario
        test: 'Senza, resta una domanda: che cosa? A chi? Dove?'
        example: Eva accarezza <il gatto:complemento>.
      - picture: scissors
        term: espansione
        test: 'Coprila: la frase resta completa.'
        example: Eva accarezza il gatto <in giardino>.
    steps:
      - lapis: Copro «un regalo». Ugo riceve che cosa? Manca un pezzo!
        show: Oggi Ugo riceve <che cosa?>
        picture: wrapped-gift
        silent: yes
      - lapis: 'Rimetto «un regalo»: è necessario. Ora provo a coprire «oggi».'
        show: '<Oggi> Ugo riceve

          <un regalo:complemento>.'
        picture: wrapped-gift
        silent: yes
      - lapis: Senza «oggi» non manca niente. Questa frase minima ha tre pezzi.
        show: '<Ugo:soggetto> <riceve:predicato>

          <un regalo:complemento>.'
        picture: wrapped-gift
    practice:
      lapis: 'Ora prova tu. «Mei va» non basta: va dove? Tocca «a scuola».'
      type: tapWord
      prompt: Alle otto Mei va a scuola.
      options: [Alle otto, Mei, va, a scuola]
      answer: a scuola
      explanation: Mei va dove? Serve «a scuola», mentre «alle otto» si può togliere.
      signs: { Mei: soggetto, va: predicato, a scuola: complemento }
  3:
    schema:
      - sign: predicato
        term: predicato
        test: 'Cercalo per primo: qual è il verbo?'
        example: Sul tetto <miagola:predicato> un gatto.
      - sign: soggetto
        term: soggetto
        test: Chi fa l'azione? Va al plurale insieme al verbo.
        example: Sul tetto miagolano <i gatti:soggetto>.
      - sign: complemento
        term: complemento
        test: 'Ogni altro pezzo: che cosa, a chi, dove, quando.'
        example: '<Sul tetto:complemento> miagola un gatto.'
    steps:
      - lapis: 'Prima cerco il verbo: «nuota». È il predicato.'
        show: "Nel lago <nuota:predicato>\nun cigno."
        picture: swan
      - lapis: 'Provo «nuotano»: cambia anche il cigno. Allora è il soggetto.'
        show: 'Nel lago <nuotano:predicato>

          <i cigni:soggetto>.'
        picture: swan
      - lapis: 'Resta «nel lago», che dice dove: è un complemento.'
        show: '<Nel lago:complemento> <nuota:predicato>

          <un cigno:soggetto>.'
        picture: swan
        silent: yes
    practice:
      lapis: Ora prova tu. «Soffia» è il verbo, e a soffiare è il vento. Metti le etichette.
      type: gapDrag
      labels: yes
      prompt: Sul mare ___ soffia ___ il vento ___
      say: Sul mare soffia il vento.
      options: [predicato, complemento, soggetto]
      answer: [complemento, predicato, soggetto]
      explanation: Che cosa soffia? «Il vento» è il soggetto; «sul mare» dice dove.
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-expansions
      picture: cat
      prompt: Il gatto dorme sul divano.
      say: Il gatto dorme sul divano.
      options: [Il gatto, dorme, sul divano]
      answer: sul divano
      hint: what-is-left
      wrongHints: { Il gatto: core, dorme: core }
      clue: Chi dorme? Il gatto. Che cosa è in più?
      clueMarks: [Il gatto, dorme]
      explanation: «Il gatto dorme» è già completa. «Sul divano» aggiunge solo dove.
      signs: { Il gatto: soggetto, dorme: predicato }
    - id: 102
      type: tapWord
      instruction: tap-expansions
      picture: rooster
      prompt: All'alba il gallo canta.
      say: All'alba il gallo canta.
      options: [All'alba, il gallo, canta]
      answer: All'alba
      hint: what-is-left
      wrongHints: { il gallo: core, canta: core }
      clue: Chi canta? Il gallo. Quale notizia è in più?
      clueMarks: [il gallo, canta]
      explanation: «Il gallo canta» è già completa. «All'alba» aggiunge solo quando.
      signs: { il gallo: soggetto, canta: predicato }
    - id: 103
      type: tapWord
      instruction: tap-expansions
      prompt: Ogni sabato Amina nuota in piscina.
      options: [Ogni sabato, Amina, nuota, in piscina]
      answer: [Ogni sabato, in piscina]
      hint: what-is-left
      wrongHints: { Amina: core, nuota: core }
      clue: Chi nuota? Amina. Quali notizie sono in più?
      clueMarks:
        - Amina
        - nuota
      explanation: «Amina nuota» è già completa. Gli altri due pezzi aggiungono quando e dove.
      signs: { Amina: soggetto, nuota: predicato }
    - id: 104
      type: tapWord
      instruction: tap-expansions
      prompt: In cucina squilla il telefono.
      options: [In cucina, squilla, il telefono]
      answer: In cucina
      hint: what-is-left
      wrongHints: { squilla: core, il telefono: core }
      clue: Che cosa squilla? Il telefono. Che cosa è in più?
      clueMarks: [squilla, il telefono]
      explanation: «Squilla il telefono» è già completa. «In cucina» aggiunge solo dove.
      signs: { squilla: predicato, il telefono: soggetto }
    - id: 105
      type: tapWord
      instruction: tap-expansions
      prompt: La neve in primavera si scioglie lentamente.
      options: [La neve, in primavera, si scioglie, lentamente]
      answer: [in primavera, lentamente]
      hint: what-is-left
      wrongHints: { La neve: core, si scioglie: core }
      clue: Che cosa si scioglie? La neve. Che cosa è in più?
      clueMarks: [La neve, si scioglie]
      explanation: «La neve si scioglie» è già completa. Gli altri due pezzi aggiungono quando e come.
      signs: { La neve: soggetto, si scioglie: predicato }
    - id: 106
      type: tapWord
      instruction: tap-minimal
      prompt: Di notte le stelle brillano nel cielo.
      options: [Di notte, le stelle, brillano, nel cielo]
      answer: [le stelle, brillano]
      hint: keep-core
      wrongHints: { Di notte: extra, nel cielo: extra }
      clue: Tolgo «di notte», che dice quando. C'è un'altra notizia in più?
      clueMarks: [Di notte]
      explanation: '«Di notte» e «nel cielo» dicono solo quando e dove. Resta «le stelle brillano».'
      signs: { le stelle: soggetto, brillano: predicato }
    - id: 107
      type: tapWord
      instruction: tap-minimal
      prompt: Il nonno dopo pranzo passeggia.
      options: [Il nonno, dopo pranzo, passeggia]
      answer: [Il nonno, passeggia]
      hint: keep-core
      wrongHints: { dopo pranzo: extra }
      clue: Copro «dopo pranzo». Quello che resta è completo?
      clueMarks: [dopo pranzo]
      explanation: '«Dopo pranzo» dice solo quando. Resta «il nonno passeggia»: soggetto e predicato.'
      signs: { Il nonno: soggetto, passeggia: predicato }
    - id: 108
      type: tapWord
      instruction: tap-minimal
      picture: rose
      prompt: Nel vaso è sbocciata una rosa.
      say: Nel vaso è sbocciata una rosa.
      options: [Nel vaso, è sbocciata, una rosa]
      answer: [è sbocciata, una rosa]
      hint: keep-core
      wrongHints: { Nel vaso: extra }
      clue: Copro «nel vaso». So ancora che cosa è successo?
      clueMarks: [Nel vaso]
      explanation: '«Nel vaso» dice solo dove. Resta «è sbocciata una rosa»: predicato e soggetto.'
      signs: { è sbocciata: predicato, una rosa: soggetto }
    - id: 109
      type: tapWord
      instruction: tap-minimal
      prompt: Ieri Omar ha pattinato con Lia.
      options: [Ieri, Omar, ha pattinato, con Lia]
      answer: [Omar, ha pattinato]
      hint: keep-core
      wrongHints: { Ieri: extra, con Lia: extra }
      clue: Tolgo «ieri». C'è un'altra notizia in più?
      clueMarks: [Ieri]
      explanation: '«Ieri» e «con Lia» dicono solo quando e con chi. Resta «Omar ha pattinato».'
      signs: { Omar: soggetto, ha pattinato: predicato }
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Il cane abbaia forte in cortile. Qual è la frase minima?
      options: [Il cane in cortile., Il cane abbaia., Il cane abbaia forte.]
      answer: Il cane abbaia.
      hint: keep-core
      wrongHints: { Il cane in cortile.: missing, Il cane abbaia forte.: extra }
      clue: «Forte» dice come, «in cortile» dove. Servono?
      clueMarks: [forte, in cortile]
      explanation: «Il cane abbaia» ha solo soggetto e predicato. Come e dove sono notizie in più.
      signs: { Il cane: soggetto, abbaia: predicato }
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Oggi i bambini ridono in classe. Qual è la frase minima?
      options: [Oggi i bambini., I bambini ridono., Oggi i bambini ridono.]
      answer: I bambini ridono.
      hint: keep-core
      wrongHints: { Oggi i bambini.: missing, Oggi i bambini ridono.: extra }
      clue: «Oggi» dice quando, «in classe» dove. Servono?
      clueMarks: [Oggi, in classe]
      explanation: «I bambini ridono» ha solo soggetto e predicato. Quando e dove sono notizie in più.
      signs: { i bambini: soggetto, ridono: predicato }
    - id: 112
      type: sort
      instruction: sort-sentences
      prompt: La frase è minima o ha delle espansioni?
      groups: [Minima, Con espansioni]
      options: [La maestra sorride., Ugo corre qui., Ora Mei salta., Il fuoco scoppietta.]
      answer: [La maestra sorride., Il fuoco scoppietta.]
      hint: anything-else
      clue: In «Ora Mei salta» provo a coprire «ora». Si può?
      clueMarks: [Ora]
      explanation: «Qui» e «ora» si possono togliere. Le altre frasi hanno solo soggetto e predicato.
  2:
    - id: 201
      type: tapWord
      instruction: tap-needed
      picture: bicycle
      prompt: In bici Sara indossa il casco.
      say: In bici Sara indossa il casco.
      options: [In bici, Sara, indossa, il casco]
      answer: il casco
      hint: open-question
      wrongHints: { In bici: extra, Sara: not-complement, indossa: not-complement }
      clue: '«In bici Sara indossa»: sai già che cosa indossa?'
      clueMarks: [Sara, indossa]
      explanation: '«Sara indossa» non basta: indossa che cosa? Serve «il casco».'
      signs: { Sara: soggetto, indossa: predicato, il casco: complemento }
    - id: 202
      type: tapWord
      instruction: tap-needed
      prompt: Leo abita a Bari da un anno.
      options: [Leo, abita, a Bari, da un anno]
      answer: a Bari
      hint: open-question
      wrongHints: { Leo: not-complement, abita: not-complement, da un anno: extra }
      clue: '«Leo abita da un anno»: è completa? Che cosa manca?'
      clueMarks: [Leo, abita]
      explanation: Leo abita dove? Serve «a Bari», mentre «da un anno» si può togliere.
      signs: { Leo: soggetto, abita: predicato, a Bari: complemento }
    - id: 203
      type: tapWord
      instruction: tap-needed
      prompt: Stanotte il vento ha rotto un ramo.
      options: [Stanotte, il vento, ha rotto, un ramo]
      answer: un ramo
      hint: open-question
      wrongHints: { il vento: not-complement, ha rotto: not-complement, Stanotte: extra }
      clue: «Stanotte il vento ha rotto…». Che cosa vuoi sapere?
      clueMarks: [Il vento, ha rotto]
      explanation: Il vento ha rotto che cosa? Serve «un ramo», mentre «stanotte» si può togliere.
      signs: { il vento: soggetto, ha rotto: predicato, un ramo: complemento }
    - id: 204
      type: tapWord
      instruction: tap-needed
      prompt: Nina somiglia molto alla zia.
      options: [Nina, somiglia, molto, alla zia]
      answer: alla zia
      hint: open-question
      wrongHints: { Nina: not-complement, somiglia: not-complement, molto: extra }
      clue: '«Nina somiglia molto»: è completa? Che cosa manca?'
      clueMarks: [Nina, somiglia]
      explanation: Nina somiglia a chi? Serve «alla zia», mentre «molto» si può togliere.
      signs: { Nina: soggetto, somiglia: predicato, alla zia: complemento }
    - id: 205
      type: tapWord
      instruction: tap-needed
      picture: goal-net
      prompt: Il portiere afferra la palla con le mani.
      say: Il portiere afferra la palla con le mani.
      options: [Il portiere, afferra, la palla, con le mani]
      answer: la palla
      hint: open-question
      wrongHints: { Il portiere: not-complement, afferra: not-complement, con le mani: extra }
      clue: '«Il portiere afferra con le mani»: sai già che cosa afferra?'
      clueMarks: [Il portiere, afferra]
      explanation: Il portiere afferra che cosa? Serve «la palla», mentre «con le mani» si può togliere.
      signs: { Il portiere: soggetto, afferra: predicato, la palla: complemento }
    - id: 206
      type: tapWord
      instruction: tap-needed
      prompt: Da ieri la bici appartiene a Samir.
      options: [Da ieri, la bici, appartiene, a Samir]
      answer: a Samir
      hint: open-question
      wrongHints: { Da ieri: extra, la bici: not-complement, appartiene: not-complement }
      clue: '«Da ieri la bici appartiene»: sai già di chi è la bici?'
      clueMarks: [la bici, appartiene]
      explanation: La bici appartiene a chi? Serve «a Samir», mentre «da ieri» si può togliere.
      signs: { la bici: soggetto, appartiene: predicato, a Samir: complemento }
    - id: 207
      type: tapWord
      instruction: tap-needed
      prompt: La gru solleva un tubo ogni minuto.
      options: [La gru, solleva, un tubo, ogni minuto]
      answer: un tubo
      hint: open-question
      wrongHints: { La gru: not-complement, solleva: not-complement, ogni minuto: extra }
      clue: '«La gru solleva ogni minuto»: sai già che cosa solleva?'
      clueMarks: [La gru, solleva]
      explanation: La gru solleva che cosa? Serve «un tubo», mentre «ogni minuto» si può togliere.
      signs: { La gru: soggetto, solleva: predicato, un tubo: complemento }
    - id: 208
      type: gapDrag
      instruction: complete
      prompt: Yara ha preso ___.
      options: [in fretta, stamattina, l'ombrello]
      answer: l'ombrello
      hint: open-question
      wrongHints: { stamattina: extra, in fretta: extra }
      clue: Dopo «Yara ha preso» devi sapere come, quando o che cosa?
      clueMarks: [ha preso]
      explanation: Yara ha preso che cosa? Solo «l'ombrello» dà al verbo quello che gli manca.
      signs: { Yara: soggetto, ha preso: predicato, l'ombrello: complemento }
    - id: 209
      type: gapDrag
      instruction: complete
      prompt: Il nonno ha messo ___ in tasca.
      options: [con calma, le chiavi, ieri sera]
      answer: le chiavi
      hint: open-question
      wrongHints: { ieri sera: extra, con calma: extra }
      clue: «In tasca» dice dove. Devi ancora sapere come, che cosa o quando?
      clueMarks: [ha messo, in tasca]
      explanation: 'Ha messo che cosa? Serve «le chiavi»: come e quando sono notizie in più.'
      signs: { Il nonno: soggetto, ha messo: predicato, le chiavi: complemento }
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: Quale frase è già completa?
      options: [Il neonato dorme., Il neonato riceve., Il neonato indossa.]
      answer: Il neonato dorme.
      hint: stop
      clue: Dopo ogni verbo chiedo «che cosa?». Serve sempre?
      clueMarks: [dorme, riceve, indossa]
      explanation: A «dorme» basta il soggetto. Dopo «riceve» e «indossa» devi dire che cosa.
      signs: { dorme: predicato }
    - id: 211
      type: sort
      instruction: sort-sentences
      prompt: La frase è completa o manca un pezzo?
      groups: [Completa, Manca un pezzo]
      options: [Ada possiede., Il sole tramonta., La scatola contiene., Ada starnutisce.]
      answer: [Ada starnutisce., Il sole tramonta.]
      hint: stop
      clue: «La scatola contiene». Ti resta una domanda?
      clueMarks: [contiene]
      explanation: 'Dopo «possiede» e «contiene» devi dire che cosa. Agli altri due verbi basta il soggetto.'
    - id: 212
      type: sort
      instruction: sort-sentences
      prompt: Il verbo ha tutto quello che gli serve?
      groups: [Completa, Manca un pezzo]
      options: [Ivan oggi riposa., Ivan oggi indossa., Ivan sbadiglia., Ivan ha messo qui.]
      answer: [Ivan sbadiglia., Ivan oggi riposa.]
      hint: stop
      clue: «Ivan ha messo qui». Sai che cosa ha messo?
      clueMarks: [ha messo]
      explanation: 'Dopo «indossa» e «ha messo» devi dire che cosa. «Oggi» e «qui» non lo dicono.'
  3:
    - id: 301
      type: gapDrag
      instruction: label
      picture: dog
      prompt: Corre ___ nel prato ___ il cane ___
      say: Corre nel prato il cane.
      labels: yes
      options: [soggetto, predicato, complemento]
      answer: [predicato, complemento, soggetto]
      hint: order
      clue: L'azione è correre. Corre il prato o il cane?
      clueMarks: [Corre]
      explanation: Chi corre? «Il cane», anche se sta in fondo; «nel prato» dice dove.
    - id: 302
      type: gapDrag
      instruction: label
      labels: yes
      prompt: Nel nido ___ dorme ___ un merlo ___
      say: Nel nido dorme un merlo.
      options: [complemento, soggetto, predicato]
      answer: [complemento, predicato, soggetto]
      hint: order
      clue: L'azione è dormire. Dorme il nido o il merlo?
      clueMarks: [dorme]
      explanation: Chi dorme? «Un merlo», anche se sta in fondo; «nel nido» dice dove.
    - id: 303
      type: gapDrag
      instruction: label
      labels: yes
      picture: locomotive
      prompt: Arriva ___ il treno ___ da Roma ___
      say: Arriva il treno da Roma.
      options: [soggetto, predicato, complemento]
      answer: [predicato, soggetto, complemento]
      hint: agree
      wrongHints: { predicato: order }
      clue: Dico «arrivano». Quale pezzo deve cambiare?
      clueMarks: [Arriva]
      explanation: 'Arriva il treno, arrivano i treni: il soggetto cambia con il verbo. «Da Roma» no.'
    - id: 304
      type: gapDrag
      instruction: label
      prompt: La sera ___ Ada ___ legge ___ un libro ___
      say: La sera Ada legge un libro.
      labels: yes
      options: [soggetto, predicato, complemento, complemento]
      answer: [complemento, soggetto, predicato, complemento]
      hint: three-roles
      clue: 'Il verbo è «legge». Chi legge: la sera, Ada o il libro?'
      clueMarks: [legge]
      explanation: Chi legge? Ada; «la sera» dice quando e «un libro» dice che cosa.
    - id: 305
      type: gapDrag
      instruction: label
      labels: yes
      picture: frog
      prompt: Le rane ___ di notte ___ cantano ___
      say: Le rane di notte cantano.
      options: [complemento, predicato, soggetto]
      answer: [soggetto, complemento, predicato]
      hint: agree
      wrongHints: { predicato: three-roles }
      clue: Dico «canta». Quale pezzo deve cambiare?
      clueMarks: [cantano]
      explanation: 'Le rane cantano, la rana canta: il soggetto cambia con il verbo. «Di notte» no.'
    - id: 306
      type: gapDrag
      instruction: label
      labels: yes
      prompt: Ieri ___ è nato ___ un vitello ___ in stalla ___
      say: Ieri è nato un vitello in stalla.
      options: [predicato, complemento, complemento, soggetto]
      answer: [complemento, predicato, soggetto, complemento]
      hint: agree
      wrongHints: { predicato: order }
      clue: «È nato» è un verbo solo. Chi è nato?
      clueMarks: [è nato]
      explanation: Chi è nato? «Un vitello»; gli altri due pezzi dicono quando e dove.
    - id: 307
      type: gapDrag
      instruction: label
      labels: yes
      prompt: Omar ___ ha dato ___ a Lia ___ un fiore ___
      say: Omar ha dato a Lia un fiore.
      options: [complemento, complemento, predicato, soggetto]
      answer: [soggetto, predicato, complemento, complemento]
      hint: three-roles
      clue: «Ha dato» è un verbo solo. Chi ha dato?
      clueMarks: [ha dato]
      explanation: L'azione la fa Omar. «A Lia» dice a chi e «un fiore» dice che cosa.
    - id: 308
      type: gapDrag
      instruction: label
      prompt: Al parco ___ i bambini ___ giocano ___
      say: Al parco i bambini giocano.
      labels: yes
      options: [complemento, soggetto, predicato]
      answer: [complemento, soggetto, predicato]
      hint: agree
      wrongHints: { predicato: three-roles }
      clue: Dico «gioca». Quale pezzo cambia insieme al verbo?
      clueMarks: [giocano]
      explanation: 'I bambini giocano, il bambino gioca: il soggetto cambia con il verbo. «Al parco» no.'
    - id: 309
      type: gapDrag
      instruction: label
      labels: yes
      prompt: Oggi ___ in mensa ___ cucina ___ lo zio ___
      say: Oggi in mensa cucina lo zio.
      options: [complemento, complemento, predicato, soggetto]
      answer: [complemento, complemento, predicato, soggetto]
      hint: order
      clue: L'azione è cucinare. Chi è che cucina?
      clueMarks: [cucina]
      explanation: Qui «cucina» è l'azione e la fa lo zio. «Oggi» dice quando, «in mensa» dove.
    - id: 310
      type: tapWord
      instruction: tap-subject
      prompt: Ogni estate tornano le rondini.
      options: [Ogni estate, tornano, le rondini]
      answer: le rondini
      hint: agree
      wrongHints: { Ogni estate: three-roles, tornano: three-roles }
      clue: Dico «torna». Quale pezzo devo cambiare?
      clueMarks: [tornano]
      explanation: 'Tornano le rondini, torna la rondine: il soggetto cambia insieme al verbo.'
      signs: { Ogni estate: complemento, tornano: predicato, le rondini: soggetto }
    - id: 311
      type: tapWord
      instruction: tap-subject
      picture: fallen-leaf
      prompt: Dai rami cade una foglia sul prato.
      say: Dai rami cade una foglia sul prato.
      options: [Dai rami, cade, una foglia, sul prato]
      answer: una foglia
      hint: agree
      wrongHints: { Dai rami: order, cade: order, sul prato: order }
      clue: Dico «cadono». Quale pezzo devo cambiare?
      clueMarks: [cade]
      explanation: 'Cade una foglia, cadono le foglie: il soggetto cambia insieme al verbo.'
      signs: { Dai rami: complemento, cade: predicato, una foglia: soggetto }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: La domenica suonano le campane. Che cos'è «la domenica»?
      look: [La domenica]
      options: [soggetto, predicato, complemento]
      answer: complemento
      hint: three-roles
      wrongHints: { soggetto: agree }
      clue: 'Che cosa suona: la domenica o le campane?'
      clueMarks: [suonano]
      explanation: 'A suonare sono le campane. «La domenica» dice quando: è un complemento.'
      signs: { La domenica: complemento, suonano: predicato, le campane: soggetto }
