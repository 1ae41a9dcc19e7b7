title: Forma attiva e passiva
order: 4
picture: counterclockwise-arrows-button
rule: Nella forma attiva il soggetto compie l'azione. Nella forma passiva la subisce, cioè la riceve da altri. Il passivo si forma con «essere» e il participio passato.
example: Ada lava il cane. Il cane è lavato da Ada.
instructions:
  subject-role: Il soggetto compie o subisce l'azione?
  tap-doer: Tocca chi compie l'azione.
  choose-passive: Tocca la stessa frase in forma passiva.
  complete-passive: Completa con il presente passivo.
  name-voice: La frase è attiva o passiva?
hints:
  find-subject: Trova il soggetto. Fa lui l'azione, oppure la fa qualcun altro?
  who-acts: "Immagina la scena: chi fa l'azione? Nel passivo lo trovi dopo «da», «dal», «dalla»."
  build-passive: Chi riceve l'azione è il soggetto. Usa «essere» al presente e accorda il participio.
  same-tense: 'Il tempo resta il presente: serve «è» o «sono», con un solo participio.'
  agreement: '«Essere» e il participio si accordano con il soggetto: guarda genere e numero.'
  same-doer: "Il significato non deve cambiare: chi compie l'azione va dopo «da»."
  turn-around: "Prova a girare la frase: chi o che cosa sta dopo «da» compie davvero l'azione?"
  essere-not-enough: "«Essere» non basta: la frase è passiva solo se il soggetto subisce l'azione."
levels:
  1:
    - id: 101
      type: choice
      instruction: subject-role
      prompt: La cuoca assaggia il sugo.
      options: [Compie l'azione, Subisce l'azione]
      answer: Compie l'azione
      hint: find-subject
      wrongHints: { Subisce l'azione: who-acts }
      explanation: 'Il soggetto è «la cuoca», ed è lei che assaggia: la frase è attiva.'
    - id: 102
      type: choice
      instruction: subject-role
      prompt: Il prato è tagliato dal giardiniere.
      options: [Compie l'azione, Subisce l'azione]
      answer: Subisce l'azione
      hint: find-subject
      wrongHints: { Compie l'azione: who-acts }
      explanation: 'Il soggetto è «il prato», ma a tagliare è il giardiniere: la frase è passiva.'
    - id: 103
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto compie o subisce l'azione?
      groups: [Compie, Subisce]
      options: [Leo è visto da Mei, Ada chiama Leo, Eva è aiutata da Ugo, Il gatto beve]
      answer: [Ada chiama Leo, Il gatto beve]
      hint: find-subject
      wrongHints: { Leo è visto da Mei: who-acts, Eva è aiutata da Ugo: who-acts }
      explanation: "Ada e il gatto compiono l'azione. Leo è visto ed Eva è aiutata: la subiscono."
    - id: 104
      type: tapWord
      instruction: tap-doer
      prompt: Il cucciolo è accarezzato da Nina.
      options: [Il cucciolo, è accarezzato, da, Nina]
      answer: Nina
      hint: find-subject
      wrongHints: { Il cucciolo: who-acts }
      explanation: È Nina che accarezza. Il soggetto «il cucciolo» subisce l'azione.
    - id: 105
      type: choice
      instruction: subject-role
      prompt: Le lettere sono consegnate dalla postina.
      options: [Compie l'azione, Subisce l'azione]
      answer: Subisce l'azione
      hint: find-subject
      wrongHints: { Compie l'azione: who-acts }
      explanation: 'Il soggetto è «le lettere», ma a consegnare è la postina: la frase è passiva.'
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Il vento muove le tende» il soggetto compie l'azione.
      answer: Vero
      hint: find-subject
      explanation: 'Il soggetto è «il vento», ed è lui che muove le tende: la frase è attiva.'
    - id: 107
      type: tapWord
      instruction: tap-doer
      prompt: La veterinaria visita il coniglio.
      options: [La veterinaria, visita, il coniglio]
      answer: La veterinaria
      hint: find-subject
      wrongHints: { il coniglio: who-acts }
      explanation: "È la veterinaria che visita: il soggetto compie l'azione."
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
      explanation: "Omar apre: compie l'azione. Ivo, Sara e Teo la ricevono da altri."
    - id: 109
      type: choice
      instruction: subject-role
      prompt: Le api raccolgono il polline.
      options: [Compie l'azione, Subisce l'azione]
      answer: Compie l'azione
      hint: find-subject
      wrongHints: { Subisce l'azione: who-acts }
      explanation: 'Il soggetto è «le api», e sono loro che raccolgono: la frase è attiva.'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «La palla è parata dal portiere» il soggetto compie l'azione.
      answer: Falso
      hint: find-subject
      explanation: Il soggetto «la palla» subisce l'azione. A parare è il portiere.
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: In quale frase il soggetto subisce l'azione?
      options: [Marco è pettinato dal papà., Marco pettina la sua sorellina.]
      answer: Marco è pettinato dal papà.
      hint: find-subject
      wrongHints: { Marco pettina la sua sorellina.: who-acts }
      explanation: "Se Marco è pettinato, l'azione la compie il papà: Marco la subisce."
    - id: 112
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto compie o subisce l'azione?
      groups: [Compie, Subisce]
      options: [Noi laviamo i piatti, Il nonno legge, Lia suona il flauto, Ali è invitato da Eva]
      answer: [Noi laviamo i piatti, Il nonno legge, Lia suona il flauto]
      hint: find-subject
      wrongHints: { Ali è invitato da Eva: who-acts }
      explanation: "Ali riceve l'invito da Eva: subisce l'azione. Gli altri soggetti la compiono."
  2:
    - id: 201
      type: choice
      instruction: choose-passive
      prompt: Il pittore dipinge la parete.
      options:
        [
          La parete è dipinta dal pittore.,
          La parete era dipinta dal pittore.,
          Il pittore è dipinto dalla parete.,
        ]
      answer: La parete è dipinta dal pittore.
      hint: build-passive
      wrongHints:
        { La parete era dipinta dal pittore.: same-tense, Il pittore è dipinto dalla parete.: same-doer }
      explanation: '«La parete» diventa soggetto. Il presente «dipinge» diventa «è dipinta».'
    - id: 202
      type: gapDrag
      instruction: complete-passive
      prompt: La mela ___ da Karim.
      options: [è sbucciato, è sbucciata, era sbucciata]
      answer: è sbucciata
      hint: build-passive
      wrongHints: { è sbucciato: agreement, era sbucciata: same-tense }
      explanation: '«La mela» è femminile singolare: al presente passivo si dice «è sbucciata».'
    - id: 203
      type: choice
      instruction: choose-passive
      prompt: Il cane insegue il gatto.
      options:
        [Il cane è inseguito dal gatto., Il gatto è inseguito dal cane., Il gatto fu inseguito dal cane.]
      answer: Il gatto è inseguito dal cane.
      hint: build-passive
      wrongHints: { Il cane è inseguito dal gatto.: same-doer, Il gatto fu inseguito dal cane.: same-tense }
      explanation: A inseguire è sempre il cane. «Il gatto» diventa il soggetto di «è inseguito».
    - id: 204
      type: gapDrag
      instruction: complete-passive
      prompt: I vetri ___ dallo zio.
      options: [sono puliti, è pulito, saranno puliti]
      answer: sono puliti
      hint: build-passive
      wrongHints: { è pulito: agreement, saranno puliti: same-tense }
      explanation: '«I vetri» è maschile plurale: al presente passivo si dice «sono puliti».'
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
      hint: build-passive
      wrongHints:
        {
          I quaderni è corretto dalla maestra.: agreement,
          I quaderni erano corretti dalla maestra.: same-tense,
        }
      explanation: 'Il nuovo soggetto «i quaderni» è plurale: «corregge» diventa «sono corretti».'
    - id: 206
      type: gapDrag
      instruction: complete-passive
      prompt: Le olive ___ dai contadini.
      options: [sono raccolti, erano raccolte, sono raccolte]
      answer: sono raccolte
      hint: build-passive
      wrongHints: { sono raccolti: agreement, erano raccolte: same-tense }
      explanation: '«Le olive» è femminile plurale: al presente passivo si dice «sono raccolte».'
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
      hint: build-passive
      wrongHints:
        { Il fuoco è stato spento dai pompieri.: same-tense, Il fuoco sono spenti dai pompieri.: agreement }
      explanation: '«Spengono» è al presente. Con il soggetto «il fuoco» diventa «è spento».'
    - id: 208
      type: gapDrag
      instruction: complete-passive
      prompt: Il nido ___ dalle rondini.
      options: [sono costruite, è costruito, fu costruito]
      answer: è costruito
      hint: build-passive
      wrongHints: { sono costruite: agreement, fu costruito: same-tense }
      explanation: 'Il verbo si accorda con il soggetto «il nido»: «è costruito».'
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
        { Giulia è accompagnata da Tommaso.: same-doer, Tommaso sarà accompagnato da Giulia.: same-tense }
      explanation: Ad accompagnare è sempre Giulia. «Tommaso» diventa il soggetto.
    - id: 210
      type: gapDrag
      instruction: complete-passive
      prompt: La piazza ___ dai lampioni.
      options: [è illuminata, sono illuminati, è stata illuminata]
      answer: è illuminata
      hint: build-passive
      wrongHints: { sono illuminati: agreement, è stata illuminata: same-tense }
      explanation: 'Il verbo si accorda con «la piazza» e resta al presente: «è illuminata».'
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
          Le attrici sono applauditi dal pubblico.: agreement,
        }
      explanation: '«Le attrici» diventa soggetto: al femminile plurale si dice «sono applaudite».'
    - id: 212
      type: gapDrag
      instruction: complete-passive
      prompt: Le barche ___ dal vento.
      options: [è spinto, sono spinte, furono spinte]
      answer: sono spinte
      hint: build-passive
      wrongHints: { è spinto: agreement, furono spinte: same-tense }
      explanation: 'Il verbo si accorda con «le barche» e resta al presente: «sono spinte».'
  3:
    - id: 301
      type: choice
      instruction: name-voice
      prompt: Il treno è partito da Bologna.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: essere-not-enough }
      explanation: 'È il treno che parte: la frase è attiva. «Da Bologna» indica un luogo.'
    - id: 302
      type: choice
      instruction: name-voice
      prompt: Il treno è guidato da una macchinista.
      options: [Attiva, Passiva]
      answer: Passiva
      hint: turn-around
      wrongHints: { Attiva: find-subject }
      explanation: "Puoi dire «una macchinista guida il treno»: il soggetto subisce l'azione."
    - id: 303
      type: sort
      instruction: sort-sentences
      prompt: Attiva o passiva?
      groups: [Attiva, Passiva]
      options: [È letto da Anna, È uscito da casa, È scesa dal tram, È cucita dal sarto]
      answer: [È uscito da casa, È scesa dal tram]
      hint: turn-around
      wrongHints:
        {
          È letto da Anna: find-subject,
          È uscito da casa: essere-not-enough,
          È scesa dal tram: essere-not-enough,
          È cucita dal sarto: find-subject,
        }
      explanation: "La casa e il tram sono luoghi. Anna e il sarto compiono l'azione: è il passivo."
    - id: 304
      type: choice
      instruction: name-voice
      prompt: Le castagne sono cadute dall'albero.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: essere-not-enough }
      explanation: "Sono le castagne che cadono: la frase è attiva. «Dall'albero» indica un luogo."
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: '«Il ponte è stato riparato dagli operai» è una frase passiva.'
      answer: Vero
      hint: turn-around
      explanation: "Gli operai hanno riparato il ponte: il soggetto «il ponte» subisce l'azione."
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: Quale frase è passiva?
      options: [Lina è tornata dalla piscina., Lina è premiata dalla giuria., Lina è andata dalla nonna.]
      answer: Lina è premiata dalla giuria.
      hint: turn-around
      wrongHints:
        { Lina è tornata dalla piscina.: essere-not-enough, Lina è andata dalla nonna.: essere-not-enough }
      explanation: "La giuria premia Lina: solo con «è premiata» il soggetto subisce l'azione."
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Attiva o passiva?
      groups: [Attiva, Passiva]
      options: [È mosso dal vento, È venuto da Roma, È amata da tutti, È scritto da Paolo]
      answer: [È venuto da Roma]
      hint: turn-around
      wrongHints:
        {
          È mosso dal vento: find-subject,
          È venuto da Roma: essere-not-enough,
          È amata da tutti: find-subject,
          È scritto da Paolo: find-subject,
        }
      explanation: 'Roma è un luogo. Paolo scrive, il vento muove, tutti amano: quelle frasi sono passive.'
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: '«Davide è andato dal dentista» è una frase passiva.'
      answer: Falso
      hint: turn-around
      explanation: 'È Davide che va: la frase è attiva. «Dal dentista» dice dove è andato.'
    - id: 309
      type: choice
      instruction: name-voice
      prompt: La neve è sciolta dal sole.
      options: [Attiva, Passiva]
      answer: Passiva
      hint: turn-around
      wrongHints: { Attiva: find-subject }
      explanation: "Puoi dire «il sole scioglie la neve»: il soggetto subisce l'azione."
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
      explanation: 'Sono i turisti che arrivano: «sono arrivati» è un passato prossimo attivo.'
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
          È curato dal medico: find-subject,
          È caduto dal ramo: essere-not-enough,
          È rimasta dalla zia: essere-not-enough,
          È entrata dal cortile: essere-not-enough,
        }
      explanation: "Solo il medico compie l'azione: cura. Nelle altre frasi «da» indica un luogo."
    - id: 312
      type: choice
      instruction: name-voice
      prompt: Dal camino è uscito un filo di fumo.
      options: [Attiva, Passiva]
      answer: Attiva
      hint: turn-around
      wrongHints: { Passiva: essere-not-enough }
      explanation: 'È il filo di fumo che esce: la frase è attiva. «Dal camino» indica un luogo.'
