import type { Language } from "./language";
import { SPANISH_LOOK_ALIKE_RULES } from "./spanish-look-alike-rules";

export const SPANISH: Language = {
  code: "es",
  months: `enero|ene, febrero|feb, marzo|mar, abril|abr, mayo|may, junio|jun, julio|jul, agosto|ago,
    septiembre|setiembre|sep|sept|set, octubre|oct, noviembre|nov, diciembre|dic`,
  weekdays: "domingo, lunes|lun, martes, miércoles|mié, jueves|jue, viernes|vie, sábado|sáb",
  shortWeekdays: "dom|do, lun|lu, mar|ma, mié|miér|mi, jue|ju, vie|vi, sáb|sa",
  habitualWeekdays: "domingos, lunes, martes, miércoles, jueves, viernes, sábados",
  relativeDays: "mañana",
  joinableWords: "el de",
  abbreviations: "sr sra srta dra dña avda núm pág págs aprox cap tfno ud uds",
  numbers: {
    cardinals: `cero, uno|una|un, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce,
      trece, catorce, quince, dieciséis, diecisiete, dieciocho, diecinueve`,
    tens: "veinte, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta, noventa",
    joinTensAndUnit: (tens, unit) => [tens === "veinte" ? `veinti${unit}` : `${tens} y ${unit}`],
    ordinalStems:
      "primer|primero|primera, segundo|segunda, tercer|tercero|tercera, cuarto|cuarta, quinto",
    ordinalEndings: [""],
    suffixes: "º ª ° ro ero er do to mo vo no",
  },
  lastAfternoonHour: 6,
  capitalizesNouns: false,
  isVerbLast: false,
  infinitiveEndings: ["ar", "er", "ir", "arle", "erle", "irle", "arme", "arse"],
  phraseRules: {
    the: "el [día] | la | día &{number}",
    of: "de | del",
    and: "y",
    in: "en | dentro de | de aquí a | en (un | el) plazo de",
    this: "este | esta",
    linkWord: `a | al | con | en | para | por | y | o | de | del | el | desde | hasta | entre | sobre | que
      | es | tengo | hay | sin | mejor | perdón | digo | empezando | comenzando`,
    today: "hoy [mismo] | este día | (ahora | ahorita | en este momento) &{end}",
    tomorrow: "mañana | mñn | día siguiente",
    dayAfterTomorrow: "pasado mañana | día después de mañana",
    dayWithPart: { "esta {dayPart}": { dayOffset: 0 }, "este &{noon}": { dayOffset: 0 } },
    dateLeadIn: "desde | a partir {of} | en",
    deadlineLeadIn: `para | antes {of} | no más tarde {of} | hasta | a más tardar | como (muy tarde | tarde | máximo)
      | vence`,
    attributeLeadIn: "de | del",
    dayUnit: "día | días",
    weekUnit: "semana | semanas",
    monthUnit: "mes | meses",
    yearUnit: "año | años",
    weekend: "(fin | fines) de semana | finde",
    next: "próximo | próxima | siguiente | que (viene | entra)",
    last: "último | última",
    century: "dos mil",
    endOf: "[a | al] (fin | final | finales) {of}",
    startOf: "[a | al] (principio | principios | primeros | comienzos) {of}",
    middleOf: "[a] mediados {of}",
    later: "después !{of} | más tarde | (a partir de | desde) ahora",
    after: "después {of} | a partir {of} | desde",
    before: "antes [{of}]",
    count: { "un par de": { count: 2 }, "unos | unas": { count: 3 } },
    dayOfMonth: `(el | del) [día] ({day 1-31} [~ . º] | &{digits} {ordinal day 1-31}) &{numberEnd} !({of} {word} !{boundary} !{of})
      | (el | del) día {day 1-31} | día {day 1-31} &{numberEnd} | {weekday} {day 1-31} &{dayNumberEnd}
      | (el | en | del) [día] {looseDate} &{numberEnd}`,
    day: "{next} [día] ({calendarDate} | {weekdayAndDate})",
    dateIdiom: {
      "en una quincena": { count: 15, unitDays: 1 },
      nochebuena: { month: 12, day: 24 },
      "día de navidad": { month: 12, day: 25 },
      nochevieja: { month: 12, day: 31 },
    },
    at: `(a | al | para | sobre | hacia | desde | hasta | a eso de | alrededor de | a partir de
      | antes de | después de | son | es) (las | la &(una | 1))`,
    timeLeadIn: "las | a | al | antes del",
    about: "unos | unas | aproximadamente | como | al menos",
    clockWord: "en punto",
    notHour: "un",
    digitalClock: `&({hour 9-12} h !{of} | {hour 13-23} horas !{of}) {hourMarkClock}
      | {hour} ~ (: | .) ~ {minute} horas`,
    clockTime: "(las | la) {hour 1-12} {minuteSuffix} &{numberEnd}",
    timeAfterDate: "&({hour 7-8} h !{of}) {hourMarkClock}",
    noon: "mediodía | medio día",
    midnight: "medianoche | media noche",
    minuteSuffix: {
      "y media": { minutesAfter: 30 },
      "y cuarto": { minutesAfter: 15 },
      "y tres cuartos": { minutesAfter: 45 },
      "menos cuarto": { minutesBefore: 15 },
      "(y | con) {minutesAfter 1-59} [{minuteUnit}] | menos {minutesBefore 1-29}": {},
    },
    clockIdiom: {
      "[un] cuarto para (las | la) {hour 1-12}": { minutesBefore: 15 },
      "{minutesBefore 1-29} {minuteUnit} para (las | la) {hour 1-12}": {},
      "{minutesAfter 1-30} [{minuteUnit}] (pasadas | pasados [de]) (las | la) {hour 1-12}": {},
    },
    morning: "mañana | madrugada",
    afternoon: "tarde",
    evening: "atardecer",
    night: "noche",
    dayPartLeadIn:
      "[por | de | en | a | para | durante | toda] la | a (primera | última) hora de la",
    dayPartPhrase: { "del mediodía": { dayPart: "afternoon" } },
    morningActivity:
      "desayuno | desayunar | despertar | despertador | levantarse | levantarme | madrugar",
    eveningActivity: "cena | cenar | cine | concierto | fiesta | copas",
    rangeFrom: "(de | desde | entre) [las | la] | del",
    rangeTo: "(a | hasta) [las | la] | al | y las",
    until: "hasta (las | la) | [y] (termina | acaba | finaliza) a (las | la)",
    for: "durante | por | de | duración [:]",
    hourUnit: "hora | horas | horita | hs",
    minuteUnit: "minuto | minutos | minutitos",
    hundred: "cien | ciento",
    fraction: {
      media: { quarters: 2 },
      "[un] cuarto": { quarters: 1 },
      "tres (cuartos | cuarto)": { quarters: 3 },
    },
    durationIdiom: {
      "hora y {fraction}": { hours: 1 },
      "un par de horas": { hours: 2 },
      "(unos | algunos) minutos": { minutes: 3 },
      "(unas | algunas) horas": { hours: 3 },
    },
    duration: "{timeSpan} de",
    every: "cada | todos los | todas las",
    period: {
      "{habitualWeekday}": { frequency: "weekly" },
      "mañanas | tardes | noches": { frequency: "daily" },
    },
    habitualDay: "los {habitualWeekday}",
    nextWeekday: "{listSeparator} los {habitualWeekday}",
    recurrenceIdiom: {
      "({every} | los) {dayUnit} (laborable | laborables | hábiles | de semana) | entre semana": {
        frequency: "weekdays",
      },
      "{every} [({dayUnit} | {weekUnit}) [,] de] lunes {rangeTo} viernes": {
        frequency: "weekdays",
      },
      "una vez (al | a la | por) {period}": {},
      "a diario | diariamente": { frequency: "daily" },
      semanalmente: { frequency: "weekly" },
      mensualmente: { frequency: "monthly" },
      anualmente: { frequency: "yearly" },
    },
    startMonthLeadIn: "(a partir {of} | desde [el]) [mes de] | (empezando | comenzando) en",
    urgent: `[es] [muy] (urgente | urgentes | prioritario | prioritaria) | urgentemente | urge
      | con urgencia | cuanto antes | lo (antes | más pronto | más rápido) posible | inmediatamente
      | de inmediato | ahora mismo | ya mismo | alta prioridad | prioridad [:] (alta | máxima)
      | corre prisa`,
    important: "[es] [muy] importante",
    negation: "nada | sin",
    dateNegation: "en (vez | lugar) de | excepto | salvo",
    negationFiller: "es | muy | tan | nada | hace falta | hacerlo",
    ...SPANISH_LOOK_ALIKE_RULES,
    correction: `no [espera | mejor | perdón] | perdón | mejor [dicho] | digo | sino | quiero decir
      | (aplazado | aplazada | se traslada) (a | al)`,
    moveVerb: "mover | cambiar | aplazar | posponer | retrasar | adelantar | traslada | aplaza",
  },
  documentRules: {
    referenceLabel: `fecha de [la] (factura | emisión | nacimiento | expedición | compra | pedido
      | lectura | efecto | alta) | fecha factura | emitido | emitida | publicado | publicada
      | actualizado | impreso | expedido | recibido | periodo | fundado`,
    deadlineCue: `antes | hasta | plazo | fecha límite | vence | vencimiento | último día
      | a más tardar | caduca | finaliza`,
    openingHoursCue: `horario | horarios | abierto | abierta | abrimos | cerrado
      | atención al (cliente | público) | atendemos | l [a] v`,
    pastTense: `fue | fueron | tuvo | hubo | celebró | celebrada | celebrado | realizó | terminó
      | asistieron | participaron | recibimos | (hemos | ha | han) (recibido | sido) | gracias
      | agradecemos | pasado | pasada`,
    noActionCue: `no (tiene que | necesita | es necesario) (hacer | realizar)
      | (entra | entrará | entrarán) en vigor | próxima (lectura | factura) | vigencia
      | a título informativo | ingredientes | pagado | pagada`,
    receiptCue: "factura simplificada | le atendió | por su compra",
    greeting: `estimado | estimada | estimados | estimadas | querido | querida | queridos | queridas
      | muy (señor | señores)`,
    closing: `atentamente | [reciba | reciban] un [cordial] saludo | saludos | cordialmente
      | gracias por su (compra | visita)`,
    actionHeading: `tareas | pendientes | pendiente | por hacer | (cosas | qué) [que | por] hacer
      | lista | acciones | acuerdos | próximos pasos | deberes | recados | no olvidar`,
    fieldLabel: `fecha | hora | día | cuándo | quién | lugar | responsable | tarea | acción | plazo
      | límite | asunto | actividad | evento | pendiente | vencimiento | vence`,
    paymentWord:
      "pagar | pago | importe | factura | recibo | abonar | abone | cuota | cargo | saldo",
    eventWord: `cita | reunión | consulta | excursión | examen | entrevista | visita | junta
      | revisión | entrega | fiesta | cumpleaños | partido`,
    pronoun: "esta | este | esto | ello",
    actionVerb: `llamar | comprar | pagar | enviar | mandar | escribir | responder | contestar
      | reservar | pedir | recoger | llevar | traer | devolver | entregar | ir | pasar | hacer
      | terminar | acabar | preparar | ordenar | limpiar | lavar | sacar | regar | arreglar
      | reparar | cambiar | renovar | cancelar | confirmar | firmar | rellenar | imprimir | leer
      | estudiar | repasar | revisar | preguntar | avisar | poner | tender | planchar | buscar
      | presentar | solicitar | organizar | actualizar | dar | echar | tirar | felicitar | visitar
      | llama | recoge`,
    clearVerb: "{actionVerb}",
    assignment: "debe | se (encarga | encargará | ocupa)",
    subordinator: "si | que | porque | cuando",
    taskOpener: `(tengo | tenemos | hay | tendré) que | debo | necesito | quiero
      | (recuérdame | recordar | recuerde | recuerden) [que] | (acordarme | acuérdate) de
      | (no olvidar | no olvides | no olvide | no olviden | que no se me olvide) | por favor [,]
      | [le | les | os] (rogamos | pedimos | recordamos | comunicamos | informamos [de]) [que] | tengo`,
    filler: "eh | bueno | pues | vale | a ver | ah | y | luego | también | primero | oye",
    taskSeparator: `[y] (luego | también | además | después !{of} | por último) | ah y | y (aparte | nada)
      | [y] otra cosa`,
    functionWord: `el | la | los | las | un | una | de | del | a | al | y | o | para | por | en
      | con | antes | hasta | es | son | será | su | sus | que | se | próximo`,
    request: `(por favor [,] | recuerde | recuerden | no olvide | no olviden | [les | le] rogamos [que])
      (traer | traiga | traigan | firmar | firme | firmen | rellenar | rellene | devolver | devuelva)`,
    copula: "es | son",
    schedulingVerb: `(tendrá | tendrán) lugar | se (celebrará | realizará | llevará a cabo)
      | (está | queda) (prevista | previsto | programada | fijada | convocada) | será`,
  },
};
