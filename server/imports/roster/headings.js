// What each column is called in English, German, French, Spanish, Korean and a few neighbours.
// When a file has several columns for a field, the heading listed first wins. Whole headings are
// matched, so "Emergency phone", "Team name" and "Age group" are never a phone, name or age.

const list = text => text.split(',').map(heading => heading.trim());

const GUARDIAN = list(`guardian, legal guardian, parent guardian, parent, parental,
  erziehungsberechtigter, erziehungsberechtigte, eltern, responsable légal, représentant légal,
  tuteur, parentale, tutor, tutor legal, 보호자, 법정대리인`);

const ofGuardian = text => GUARDIAN.flatMap(who => list(text).map(what => `${who} ${what}`));

const PHONE = `mobile, mobile phone, mobile number, mobile no, mobile phone number, cell, cell phone,
  cell number, cell phone number, phone, phone number, phone no, telephone, telephone number, tel,
  tel no, contact number, contact no, contact phone, primary phone, day phone, home phone,
  handy, handynummer, mobil, mobilnummer, mobiltelefon, telefon, telefonnummer, tel nr,
  portable, téléphone portable, tél portable, numéro de portable, numéro de téléphone,
  móvil, teléfono móvil, celular, teléfono, número de teléfono, cellulare, telefone, telefoon,
  휴대폰, 휴대폰 번호, 휴대전화, 휴대전화 번호, 핸드폰, 핸드폰 번호, 전화번호, 연락처, 전화, 電話番号`;

export const HEADINGS = {
  bib: list(`bib, bib number, bib no, bib nr, bib num, bib id, race bib, assigned bib, race number,
    race no, start number, start no, plate, plate number, rider number, rider no, runner number,
    runner no, competitor number, participant number,
    startnummer, startnr, stnr, dossard, numéro de dossard, n° dossard, no dossard,
    dorsal, número de dorsal, n° dorsal, no dorsal, pettorale, número de peito,
    배번, 배번호, 배번 번호, 참가번호, 선수번호, 등번호, ゼッケン, ゼッケン番号,
    number, nummer, número, no, nr, num, n°, #, 번호`),
  name: list(`full name, name, first and last name, vollständiger name, vor und nachname,
    name vorname, nom complet, nom prénom, nom et prénom, nom, nombre completo,
    nombre y apellidos, nombre y apellido, nombre, nome completo, nome, naam,
    성명, 이름, 참가자명, 선수명, 氏名, 名前,
    participant, athlete, runner, rider, swimmer, competitor, teilnehmer, participante, 참가자`),
  firstName: list(`first name, given name, given names, forename, first, fname, vorname, prénom,
    nombres, voornaam, 名`),
  lastName: list(`last name, family name, surname, last, lname, nachname, familienname,
    nom de famille, apellidos, apellido, primer apellido, apellido 1, apellido paterno, cognome,
    sobrenome, achternaam, 성, 姓`),
  secondLastName: list('segundo apellido, apellido 2, apellido materno'),
  group: list(`group, grade, start group, category, race category, cat, division, class, wave,
    start wave, corral, age group, age category,
    gruppe, startgruppe, kategorie, klasse, startblock, altersklasse, ak, groupe, catégorie, vague,
    sas, grupo, categoría, 그룹, 등급, 조, 부문, 참가부문, 종목, 참가종목`),
  phone: list(PHONE),
  minor: list(`minor, is minor, minor flag, minor y/n, underage, under 18, u18,
    minderjährig, mineur, mineure, menor, menor de edad, minorenne, minderjarig,
    미성년자, 미성년, 미성년자 여부, 미성년 여부, 未成年`),
  birthDate: list(`date of birth, birth date, dob, birthday, born, geburtsdatum, geb datum,
    geburtstag, date de naissance, né(e) le, naissance, fecha de nacimiento, fecha nac, nacimiento,
    data di nascita, data de nascimento, geboortedatum, 생년월일, 생일, 生年月日,
    year of birth, birth year, yob, jahrgang, jg, geburtsjahr, année de naissance,
    año de nacimiento, 출생연도, 출생년도, 생년`),
  age: list(`age on event day, age on race day, age on event date, age on race date, age at event,
    age at race, age on day, age, age in years, alter, edad, età, idade, leeftijd,
    만 나이, 나이, 연령, 年齢`),
  guardianName: [...ofGuardian('name, full name, nom, nombre, 이름, 성명, 명'), ...GUARDIAN],
  guardianFirstName: ofGuardian('first name, vorname, prénom'),
  guardianLastName: ofGuardian('last name, surname, nachname, apellidos'),
  guardianPhone: ofGuardian(PHONE),
  guardianRelationship: [
    ...ofGuardian('relationship, relation, beziehung, lien, parentesco, 관계'),
    ...list('relationship to minor, relationship to child'),
  ],
  guardianConsent: ofGuardian(`consent, consent given, einwilligung, einverständnis, autorisation,
    consentement, consentimiento, autorización, 동의, 동의 여부`),
  guardianBib: ofGuardian('bib, bib number, startnummer, dossard, dorsal, 배번'),
};

export const TEMPLATE_HEADER = [
  'Bib',
  'Name',
  'Group',
  'Phone',
  'Minor (yes/no)',
  'Guardian name',
  'Guardian phone',
  'Guardian relationship',
  'Guardian consent (yes/no)',
  'Guardian bib',
];
