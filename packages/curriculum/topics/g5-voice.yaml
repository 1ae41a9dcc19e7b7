title: Forma attiva e passiva
order: 5
picture: counterclockwise-arrows-button
restsOn: [g3-direct-object, g4-tenses]
rule: "Nella forma attiva il soggetto compie l'azione. Nella forma passiva la subisce, cioè la riceve da altri. Il passivo ha «essere» e il participio, ma «essere» non basta: «è partito» è attivo."
instructions:
  subject-role: Il soggetto compie o subisce l'azione?
  tap-doer: Tocca chi compie l'azione.
  choose-passive: Tocca la stessa frase in forma passiva.
  complete-passive: Completa con il presente passivo.
  name-voice: La frase è attiva o passiva?
hints:
  find-subject: Trova il soggetto. Fa lui l'azione, oppure la fa qualcun altro?
  who-acts: "Immagina la scena: chi fa l'azione? Nel passivo lo trovi dopo «da», «dal», «dalla»."
  build-passive: "Chi riceve l'azione diventa il soggetto. Poi controlla il tempo e l'accordo."
  same-tense: 'Serve il presente: usa «è» o «sono», con un solo participio.'
  agreement: '«Essere» e il participio si accordano con il soggetto: guarda genere e numero.'
  same-doer: "Il significato non deve cambiare: chi compie l'azione va dopo «da»."
  turn-around: "Chi fa l'azione? Nella frase attiva è il soggetto, nella passiva viene dopo «da»."
  essere-not-enough: "«Essere» non basta: la frase è passiva solo se il soggetto subisce l'azione."
  look-for-da: Se il soggetto subisce l'azione, chi la fa viene dopo «da». In questa frase è così?
  someone: "Nella frase ci sono una persona e un animale. Chi dei due fa l'azione?"
  someone-else: "Il soggetto subisce l'azione quando la fa qualcun altro. Immagina le due scene."
  present-passive: 'Usa «essere» al presente e un solo participio. Accordali con il soggetto.'
  need-present: 'Guarda il tempo del verbo «essere»: qui serve il presente.'
  present-agreement: "Usa «essere» al presente. Poi controlla l'accordo con il soggetto."
  gender: 'Il soggetto è maschile o femminile? Guarda come finisce il participio.'
lessons:
  1:
    schema:
      - picture: flexed-biceps
        term: Forma attiva
        test: "Il soggetto compie l'azione: è lui che la fa."
        example: <Il nonno:soggetto> abbraccia Pia.
      - picture: inbox-tray
        term: Forma passiva
        test: "Il soggetto subisce l'azione: la fa chi viene dopo «da»."
        example: <Pia:soggetto> è abbracciata <dal nonno>.
    steps:
      - lapis: "Chi spinge? Ugo. È il soggetto e compie l'azione: forma attiva."
        show: "<Ugo:soggetto> spinge\nil carrello."
        picture: shopping-cart
      - lapis: Giro la frase. Ora il soggetto è «il carrello».
        show: '<Il carrello:soggetto>

          è spinto da Ugo.'
        picture: shopping-cart
      - lapis: "Ma a spingere è ancora Ugo. Il carrello subisce l'azione: forma passiva."
        show: '<Il carrello:soggetto>

          è spinto <da Ugo>.'
        picture: shopping-cart
        silent: yes
    practice:
      lapis: 'Ora prova tu. Il soggetto è «la capra», ed è lei che bruca: tocca «Compie».'
      type: choice
      prompt: La capra bruca l'erba.
      options: [Compie l'azione, Subisce l'azione]
      answer: Compie l'azione
      explanation: 'Il soggetto è «la capra», ed è lei che bruca: la frase è attiva.'
      signs: { La capra: soggetto }
  2:
    schema:
      - sign: soggetto
        term: Il nuovo soggetto
        test: Chi riceve l'azione va all'inizio.
        example: Pia lava <le tazze:complemento>. <Le tazze:soggetto> sono lavate da Pia.
      - sign: predicato
        term: Il presente passivo
        test: Usa «è» o «sono» e un solo participio.
        example: Il piatto <è lavato:predicato> da Pia.
      - picture: link
        term: L'accordo
        test: Il participio si accorda con il nuovo soggetto.
        example: La tazza è lavat<a>. I piatti sono lavat<i>.
      - picture: flexed-biceps
        term: Chi compie l'azione
        test: Resta lo stesso e va dopo «da».
        example: <Pia> lava il piatto. Il piatto è lavato <da Pia>.
    steps:
      - lapis: "Voglio la forma passiva. Cerco chi riceve l'azione: le carote."
        show: 'Il cuoco taglia

          <le carote:complemento>.'
        picture: carrot
      - lapis: Le carote diventano il soggetto. Il cuoco va dopo «da».
        show: '<Le carote:soggetto> ___

          <dal cuoco>.'
        picture: carrot
        silent: yes
      - lapis: «Le carote» è femminile plurale. Al presente dico «sono tagliate».
        show: '<Le carote:soggetto>

          <sono tagliate:predicato>

          dal cuoco.'
        picture: carrot
    practice:
      lapis: 'Ora prova tu. «Il pane» è maschile singolare: tocca la frase con «è tagliato».'
      type: choice
      prompt: Le cuoche tagliano il pane.
      options: [Il pane sono tagliate dalle cuoche., Il pane è tagliato dalle cuoche.]
      answer: Il pane è tagliato dalle cuoche.
      explanation: 'Il verbo si accorda con il nuovo soggetto «il pane»: «è tagliato».'
      signs: { è tagliato: predicato }
  3:
    schema:
      - picture: counterclockwise-arrows-button
        term: Passiva
        test: "Gira la frase: chi sta dopo «da» fa davvero l'azione?"
        example: Ugo è chiamato <da Pia>. <Pia> chiama Ugo.
      - picture: round-pushpin
        term: Attiva con «essere»
        test: "Non si può girare: l'azione è del soggetto, «da» dice dove."
        example: <Ugo:soggetto> è fuggito <dal prato>.
    steps:
      - lapis: 'Qui ci sono «è» e «dal». Non bastano: provo a girare la frase.'
        show: "Il gatto <è> sceso\n<dal> tetto."
        picture: cat
      - lapis: 'È il tetto che scende? No: il tetto è solo un posto.'
        show: 'Il gatto è sceso

          <dal tetto:complemento>.

          Da dove?'
        picture: cat
        silent: yes
      - lapis: "A scendere è il gatto. Il soggetto compie l'azione: la frase è attiva."
        show: '<Il gatto:soggetto> <è sceso:predicato>

          dal tetto.'
        picture: cat
        silent: yes
    practice:
      lapis: 'Ora prova tu. Puoi dire «Pia spazzola il gatto»: tocca «Passiva».'
      type: choice
      prompt: Il gatto è spazzolato da Pia.
      options: [Attiva, Passiva]
      answer: Passiva
      explanation: "Puoi dire «Pia spazzola il gatto»: il soggetto subisce l'azione."
      signs: { Il gatto: soggetto, è spazzolato: predicato }
levels:
  1:
    - id: 101
      type: choice
      instruction: subject-role
      picture: pot-of-food
      prompt: La cuoca assaggia il sugo.
      say: La cuoca assaggia il sugo.
      options: [Compie l'azione, Subisce l'azione]
      answer: Compie l'azione
      hint: find-subject
      wrongHints: { Subisce l'azione: look-for-da }
      clue: Il soggetto è «la cuoca». È lei che assaggia?
      clueMarks: [La cuoca]
      explanation: 'Il soggetto è «la cuoca», ed è lei che assaggia: la frase è attiva.'
      signs: { La cuoca: soggetto, assaggia: predicato }
    - id: 102
      type: choice
      instruction: subject-role
      prompt: Il prato è tagliato dal giardiniere.
      options: [Compie l'azione, Subisce l'azione]
      answer: Subisce l'azione
      hint: find-subject
      wrongHints: { Compie l'azione: who-acts }
      clue: Il soggetto è «il prato». È lui che taglia?
      clueMarks: [Il prato]
      explanation: 'Il soggetto è «il prato», ma a tagliare è il giardiniere: la frase è passiva.'
      signs: { Il prato: soggetto, è tagliato: predicato }
    - id: 103
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto compie o subisce l'azione?
      groups: [Compie, Subisce]
      options: [Leo è visto da Mei, Ada chiama Leo, Eva è aiutata da Ugo, Il gatto beve]
      answer: [Ada chiama Leo, Il gatto beve]
      hint: find-subject
      wrongHints: { Leo è visto da Mei: who-acts, Eva è aiutata da Ugo: who-acts }
      clue: È Ada che chiama? È Eva che aiuta?
      clueMarks: [Ada, Eva]
      explanation: "Ada e il gatto compiono l'azione. Leo è visto ed Eva è aiutata: la subiscono."
      signs: { chiama: predicato, è aiutata: predicato }
    - id: 104
      type: tapWord
      instruction: tap-doer
      picture: dog-face
      prompt: Il cucciolo è accarezzato da Nina.
      say: Il cucciolo è accarezzato da Nina.
      options: [Il cucciolo, è accarezzato, da, Nina]
      answer: Nina
      hint: find-subject
      wrongHints: { è accarezzato: someone, da: someone }
      clue: Chi muove la mano per fare le carezze?
      clueMarks: [è accarezzato]
      explanation: È Nina che accarezza. Il soggetto «il cucciolo» subisce l'azione.
      signs: { Il cucciolo: soggetto, è accarezzato: predicato }
    - id: 105
      type: choice
      instruction: subject-role
      picture: envelope
      prompt: Le lettere sono consegnate dalla postina.
      say: Le lettere sono consegnate dalla postina.
      options: [Compie l'azione, Subisce l'azione]
      answer: Subisce l'azione
      hint: find-subject
      wrongHints: { Compie l'azione: who-acts }
      clue: Sono le lettere che consegnano qualcosa?
      clueMarks: [Le lettere]
      explanation: 'Il soggetto è «le lettere», ma a consegnare è la postina: la frase è passiva.'
      signs: { Le lettere: soggetto, sono consegnate: predicato }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Il vento muove le tende» il soggetto compie l'azione.
      answer: Vero
      hint: find-subject
      clue: Il soggetto è «il vento». È lui che muove le tende?
      clueMarks: [Il vento]
      explanation: 'Il soggetto è «il vento», ed è lui che muove le tende: la frase è attiva.'
      signs: { Il vento: soggetto, muove: predicato }
    - id: 107
      type: tapWord
      instruction: tap-doer
      picture: rabbit
      prompt: La veterinaria visita il coniglio.
      say: La veterinaria visita il coniglio.
      options: [La veterinaria, visita, il coniglio]
      answer: La veterinaria
      hint: find-subject
      wrongHints: { visita: someone }
      clue: 'È il coniglio che visita, oppure è la veterinaria?'
      clueMarks: [visita]
      explanation: "È la veterinaria che visita: il soggetto compie l'azione."
      signs: { La veterinaria: soggetto, visita: predicato }
    - id: 108
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto compie o subisce l'azione?
      groups: [Compie, Subisce]
      options: [Omar apre la porta, Ivo è spinto da Lia, Sara è scelta da noi, Teo è lodato da tutti]
      answer: [Omar apre la porta]
      hint: find-subject
      wrongHints:
        { Ivo è spinto da Lia: who-acts, Sara è scelta da noi: who-acts, Teo è lodato da tutti: who-acts }
      clue: È Omar che apre? È Ivo che spinge?
      clueMarks: [Omar, Ivo]
      explanation: "Omar apre: compie l'azione. Ivo, Sara e Teo la ricevono da altri."
      signs: { apre: predicato, è spinto: predicato }
    - id: 109
      type: choice
      instruction: subject-role
      picture: honeybee
      prompt: Le api raccolgono il polline.
      say: Le api raccolgono il polline.
      options: [Compie l'azione, Subisce l'azione]
      answer: Compie l'azione
      hint: find-subject
      wrongHints: { Subisce l'azione: look-for-da }
      clue: Il soggetto è «le api». Sono loro che raccolgono?
      clueMarks: [Le api]
      explanation: 'Il soggetto è «le api», e sono loro che raccolgono: la frase è attiva.'
      signs: { Le api: soggetto, raccolgono: predicato }
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «La palla è parata dal portiere» il soggetto compie l'azione.
      answer: Falso
      hint: find-subject
      clue: Il soggetto è «la palla». È lei che para?
      clueMarks: [La palla]
      explanation: Il soggetto «la palla» subisce l'azione. A parare è il portiere.
      signs: { La palla: soggetto, è parata: predicato }
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: In quale frase il soggetto subisce l'azione?
      options: [Marco è pettinato dal papà., Marco pettina la sua sorellina.]
      answer: Marco è pettinato dal papà.
      hint: someone-else
      wrongHints: { Marco pettina la sua sorellina.: look-for-da }
      clue: In quale frase il pettine è in mano a un altro?
      clueMarks: [è pettinato, pettina]
      explanation: "Se Marco è pettinato, l'azione la compie il papà: Marco la subisce."
      signs: { è pettinato: predicato }
    - id: 112
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto compie o subisce l'azione?
      groups: [Compie, Subisce]
      options: [Noi laviamo i piatti, Il nonno legge, Lia suona il flauto, Ali è invitato da Eva]
      answer: [Noi laviamo i piatti, Il nonno legge, Lia suona il flauto]
      hint: find-subject
      wrongHints: { Ali è invitato da Eva: who-acts }
      clue: È il nonno che legge? È Ali che invita?
      clueMarks: [Il nonno, Ali]
      explanation: "Ali riceve l'invito da Eva: subisce l'azione. Gli altri soggetti la compiono."
      signs: { legge: predicato, è invitato: predicato }
  2:
    - id: 201
      type: choice
      instruction: choose-passive
      picture: paintbrush
      prompt: Il pittore dipinge la parete.
      say: Il pittore dipinge la parete.
      options:
        [
          La parete è dipinta dal pittore.,
          La parete era dipinta dal pittore.,
          Il pittore è dipinto dalla parete.,
        ]
      answer: La parete è dipinta dal pittore.
      hint: build-passive
      wrongHints:
        { La parete era dipinta dal pittore.: need-present, Il pittore è dipinto dalla parete.: same-doer }
      clue: Che cosa riceve il colore? Succede adesso o prima?
      clueMarks: [dipinge, la parete]
      explanation: '«La parete» diventa soggetto. Il presente «dipinge» diventa «è dipinta».'
      signs: { è dipinta: predicato }
    - id: 202
      type: gapDrag
      instruction: complete-passive
      prompt: La mela ___ da Karim.
      options: [è sbucciato, è sbucciata, era sbucciata]
      answer: è sbucciata
      hint: present-agreement
      wrongHints: { è sbucciato: gender, era sbucciata: need-present }
      clue: Dico «la pera è lavata». E con «sbucciare»?
      clueMarks: [La mela]
      explanation: '«La mela» è femminile singolare: al presente passivo si dice «è sbucciata».'
      signs: { La mela: soggetto, è sbucciata: predicato }
    - id: 203
      type: choice
      instruction: choose-passive
      prompt: Il cane insegue il gatto.
      options:
        [Il cane è inseguito dal gatto., Il gatto è inseguito dal cane., Il gatto fu inseguito dal cane.]
      answer: Il gatto è inseguito dal cane.
      hint: build-passive
      wrongHints: { Il cane è inseguito dal gatto.: same-doer, Il gatto fu inseguito dal cane.: need-present }
      clue: Chi corre dietro a chi? Succede adesso?
      clueMarks: [Il cane, insegue]
      explanation: A inseguire è sempre il cane. «Il gatto» diventa il soggetto di «è inseguito».
      signs: { è inseguito: predicato }
    - id: 204
      type: gapDrag
      instruction: complete-passive
      prompt: I vetri ___ dallo zio.
      options: [sono puliti, è pulito, saranno puliti]
      answer: sono puliti
      hint: present-agreement
      wrongHints: { è pulito: agreement, saranno puliti: need-present }
      clue: Dico «i piatti sono lavati». E con «pulire»?
      clueMarks: [I vetri]
      explanation: '«I vetri» è maschile plurale: al presente passivo si dice «sono puliti».'
      signs: { I vetri: soggetto, sono puliti: predicato }
    - id: 205
      type: choice
      instruction: choose-passive
      prompt: La maestra corregge i quaderni.
      options:
        [
          I quaderni è corretto dalla maestra.,
          I quaderni erano corretti dalla maestra.,
          I quaderni sono corretti dalla maestra.,
        ]
      answer: I quaderni sono corretti dalla maestra.
      hint: present-agreement
      wrongHints:
        {
          I quaderni è corretto dalla maestra.: agreement,
          I quaderni erano corretti dalla maestra.: need-present,
        }
      clue: '«I quaderni»: uno o tanti? E «corregge» che tempo è?'
      clueMarks: [corregge, i quaderni]
      explanation: 'Il nuovo soggetto «i quaderni» è plurale: «corregge» diventa «sono corretti».'
      signs: { sono corretti: predicato }
    - id: 206
      type: gapDrag
      instruction: complete-passive
      prompt: Le olive ___ dai contadini.
      options: [sono raccolti, erano raccolte, sono raccolte]
      answer: sono raccolte
      hint: present-agreement
      wrongHints: { sono raccolti: gender, erano raccolte: need-present }
      clue: Dico «le mele sono lavate». E con «raccogliere»?
      clueMarks: [Le olive]
      explanation: '«Le olive» è femminile plurale: al presente passivo si dice «sono raccolte».'
      signs: { Le olive: soggetto, sono raccolte: predicato }
    - id: 207
      type: choice
      instruction: choose-passive
      prompt: I pompieri spengono il fuoco.
      options:
        [
          Il fuoco è spento dai pompieri.,
          Il fuoco è stato spento dai pompieri.,
          Il fuoco sono spenti dai pompieri.,
        ]
      answer: Il fuoco è spento dai pompieri.
      hint: present-passive
      wrongHints:
        { Il fuoco è stato spento dai pompieri.: same-tense, Il fuoco sono spenti dai pompieri.: agreement }
      clue: '«Accendono il forno» diventa «il forno è acceso». E qui?'
      clueMarks: [spengono, il fuoco]
      explanation: '«Spengono» è al presente. Con il soggetto «il fuoco» diventa «è spento».'
      signs: { è spento: predicato }
    - id: 208
      type: gapDrag
      instruction: complete-passive
      prompt: Il nido ___ dalle rondini.
      options: [sono costruite, è costruito, fu costruito]
      answer: è costruito
      hint: present-agreement
      wrongHints: { sono costruite: agreement, fu costruito: need-present }
      clue: 'Dico «il muro è dipinto dalle zie». E con «costruire»?'
      clueMarks: [Il nido]
      explanation: 'Il verbo si accorda con il soggetto «il nido»: «è costruito».'
      signs: { Il nido: soggetto, è costruito: predicato }
    - id: 209
      type: choice
      instruction: choose-passive
      prompt: Giulia accompagna Tommaso.
      options:
        [
          Giulia è accompagnata da Tommaso.,
          Tommaso sarà accompagnato da Giulia.,
          Tommaso è accompagnato da Giulia.,
        ]
      answer: Tommaso è accompagnato da Giulia.
      hint: build-passive
      wrongHints:
        { Giulia è accompagnata da Tommaso.: same-doer, Tommaso sarà accompagnato da Giulia.: need-present }
      clue: Chi fa l'azione, Giulia o Tommaso? Adesso o domani?
      clueMarks: [Giulia, accompagna]
      explanation: Ad accompagnare è sempre Giulia. «Tommaso» diventa il soggetto.
      signs: { è accompagnato: predicato }
    - id: 210
      type: gapDrag
      instruction: complete-passive
      prompt: La piazza ___ dai lampioni.
      options: [è illuminata, sono illuminati, è stata illuminata]
      answer: è illuminata
      hint: present-passive
      wrongHints: { sono illuminati: agreement, è stata illuminata: same-tense }
      clue: 'Dico «la strada è bagnata». E con «illuminare»?'
      clueMarks: [La piazza]
      explanation: 'Il soggetto «la piazza» è femminile singolare: al presente si dice «è illuminata».'
      signs: { La piazza: soggetto, è illuminata: predicato }
    - id: 211
      type: choice
      instruction: choose-passive
      prompt: Il pubblico applaude le attrici.
      options:
        [
          Il pubblico è applaudito dalle attrici.,
          Le attrici sono applaudite dal pubblico.,
          Le attrici sono applauditi dal pubblico.,
        ]
      answer: Le attrici sono applaudite dal pubblico.
      hint: build-passive
      wrongHints:
        {
          Il pubblico è applaudito dalle attrici.: same-doer,
          Le attrici sono applauditi dal pubblico.: gender,
        }
      clue: 'Chi riceve gli applausi? «Attrici» è maschile o femminile?'
      clueMarks: [le attrici]
      explanation: '«Le attrici» diventa soggetto: al femminile plurale si dice «sono applaudite».'
      signs: { sono applaudite: predicato }
    - id: 212
      type: gapDrag
      instruction: complete-passive
      prompt: Le barche ___ dal vento.
      options: [è spinto, sono spinte, furono spinte]
      answer: sono spinte
      hint: present-agreement
      wrongHints: { è spinto: agreement, furono spinte: need-present }
      clue: 'Dico «le vele sono gonfiate dal vento». E con «spingere»?'
      clueMarks: [Le barche]
      explanation: 'Il soggetto «le barche» è femminile plurale: al presente si dice «sono spinte».'
      signs: { Le barche: soggetto, sono spinte: predicato }
  3:
    - id: 301
      type: choice
      instruction: name-voice
      prompt: Il treno è partito da Bologna.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: essere-not-enough }
      clue: 'Chi parte: Bologna oppure il treno?'
      clueMarks: [Il treno, da Bologna]
      explanation: 'È il treno che parte: la frase è attiva. «Da Bologna» indica un luogo.'
      signs: { Il treno: soggetto, è partito: predicato }
    - id: 302
      type: choice
      instruction: name-voice
      prompt: Il treno è guidato da una macchinista.
      options: [Attiva, Passiva]
      answer: Passiva
      hint: turn-around
      wrongHints: { Attiva: find-subject }
      clue: 'Chi guida: la macchinista oppure il treno?'
      clueMarks: [Il treno, da una macchinista]
      explanation: "Puoi dire «una macchinista guida il treno»: il soggetto subisce l'azione."
      signs: { Il treno: soggetto, è guidato: predicato }
    - id: 303
      type: sort
      instruction: sort-sentences
      prompt: Attiva o passiva?
      groups: [Attiva, Passiva]
      options: [È letto da Anna, È uscito da casa, È scesa dal tram, È cucita dal sarto]
      answer: [È uscito da casa, È scesa dal tram]
      hint: turn-around
      wrongHints: { È uscito da casa: essere-not-enough, È scesa dal tram: essere-not-enough }
      clue: È Anna che legge? È la casa che esce?
      clueMarks: [da Anna, da casa]
      explanation: 'Nelle frasi passive Anna legge e il sarto cuce. In quelle attive «da» indica un luogo.'
      signs: { È letto: predicato, È uscito: predicato }
    - id: 304
      type: choice
      instruction: name-voice
      picture: chestnut
      prompt: Le castagne sono cadute dall'albero.
      say: Le castagne sono cadute dall'albero.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: look-for-da }
      clue: "Che cosa cade: l'albero oppure le castagne?"
      clueMarks: [Le castagne, dall'albero]
      explanation: "Sono le castagne che cadono: la frase è attiva. «Dall'albero» indica un luogo."
      signs: { Le castagne: soggetto, sono cadute: predicato }
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: '«Il ponte è stato riparato dagli operai» è una frase passiva.'
      answer: Vero
      hint: turn-around
      clue: '«Gli operai hanno riparato il ponte»: si può dire?'
      clueMarks: [dagli operai]
      explanation: "Gli operai hanno riparato il ponte: il soggetto «il ponte» subisce l'azione."
      signs: { Il ponte: soggetto, è stato riparato: predicato }
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: Quale frase è passiva?
      options: [Lina è tornata dalla piscina., Lina è premiata dalla giuria., Lina è andata dalla nonna.]
      answer: Lina è premiata dalla giuria.
      hint: turn-around
      wrongHints:
        { Lina è tornata dalla piscina.: essere-not-enough, Lina è andata dalla nonna.: essere-not-enough }
      clue: È la piscina che torna? È la giuria che premia? È la nonna che va?
      clueMarks: [dalla piscina, dalla giuria, dalla nonna]
      explanation: "La giuria premia Lina: solo con «è premiata» il soggetto subisce l'azione."
      signs: { è premiata: predicato }
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Attiva o passiva?
      groups: [Attiva, Passiva]
      options: [È mosso dal vento, È venuto da Roma, È amata da tutti, È scritto da Paolo]
      answer: [È venuto da Roma]
      hint: turn-around
      wrongHints: { È venuto da Roma: essere-not-enough }
      clue: È il vento che muove? È Roma che viene?
      clueMarks: [dal vento, da Roma]
      explanation: 'Nelle frasi passive Paolo scrive, il vento muove, tutti amano. «Da Roma» indica un luogo.'
      signs: { È mosso: predicato, È venuto: predicato }
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: '«Davide è andato dal dentista» è una frase passiva.'
      answer: Falso
      hint: turn-around
      clue: 'Chi è andato: il dentista oppure Davide?'
      clueMarks: [Davide, dal dentista]
      explanation: 'È Davide che va: la frase è attiva. «Dal dentista» dice dove è andato.'
      signs: { Davide: soggetto, è andato: predicato }
    - id: 309
      type: choice
      instruction: name-voice
      prompt: La neve è sciolta dal sole.
      options: [Attiva, Passiva]
      answer: Passiva
      hint: turn-around
      wrongHints: { Attiva: find-subject }
      clue: '«Il sole scioglie la neve»: dice la stessa cosa?'
      clueMarks: [dal sole]
      explanation: "Puoi dire «il sole scioglie la neve»: il soggetto subisce l'azione."
      signs: { La neve: soggetto, è sciolta: predicato }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Quale frase è attiva?
      options:
        [
          I turisti sono arrivati dalla Spagna.,
          I turisti sono accolti dalla guida.,
          I turisti sono serviti dal cameriere.,
        ]
      answer: I turisti sono arrivati dalla Spagna.
      hint: turn-around
      wrongHints:
        {
          I turisti sono accolti dalla guida.: find-subject,
          I turisti sono serviti dal cameriere.: find-subject,
        }
      clue: 'Sono i turisti che arrivano? Che accolgono? Che servono?'
      clueMarks: [I turisti]
      explanation: 'Sono i turisti che arrivano: «sono arrivati» è un passato prossimo attivo.'
      signs: { sono arrivati: predicato }
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Attiva o passiva?
      groups: [Attiva, Passiva]
      options: [È curato dal medico, È caduto dal ramo, È rimasta dalla zia, È entrata dal cortile]
      answer: [È caduto dal ramo, È rimasta dalla zia, È entrata dal cortile]
      hint: turn-around
      wrongHints:
        {
          È caduto dal ramo: look-for-da,
          È rimasta dalla zia: essere-not-enough,
          È entrata dal cortile: essere-not-enough,
        }
      clue: È il medico che cura? È il ramo che cade?
      clueMarks: [dal medico, dal ramo]
      explanation: '«È curato dal medico» è passiva: è il medico che cura. Nelle altre «da» indica un luogo.'
      signs: { È curato: predicato, È caduto: predicato }
    - id: 312
      type: choice
      instruction: name-voice
      prompt: Dal camino è uscito un filo di fumo.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: essere-not-enough }
      clue: 'Che cosa esce: il camino oppure il fumo?'
      clueMarks: [Dal camino, un filo di fumo]
      explanation: 'È il filo di fumo che esce: la frase è attiva. «Dal camino» indica un luogo.'
      signs: { è uscito: predicato, un filo di fumo: soggetto }
