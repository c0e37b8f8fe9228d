export const TITLES = `mr mrs ms miss mx sr sra srta herr frau mme mlle`;

export const GIVEN_NAMES = `aaron adam adrian ahmed aisha alan alberto alejandra alejandro alex alexander alexandra ali
  alice alicia amanda amelia amit amy ana andrea andreas andres andrew andy angela ann anna anne anthony antonio ashley
  barbara beatriz ben benjamin beth brandon brian camila carlos carmen carol caroline catherine charles charlie
  charlotte chloe chris christian christina christine christopher claire claudia craig cristina dan daniel daniela dave
  david deborah diana diego eduardo edward elena elizabeth ella emily emma eric erik eva fatima felix fernando fiona
  francesca francesco francisco frank gabriel gabriela gary george giovanni giulia giuseppe grace greg hannah hans
  harry heather helen henry hugo ian isabel isabella jack jacob jake james jamie jan jane jason javier jean jeff
  jennifer jenny jessica joao joe john jonas jonathan jorge jose joseph josh joshua juan julia julie justin karen kate
  katherine katie kelly kevin klaus kyle laura lauren lea lena linda lisa liam louis louise luca lucas lucia lucy luis
  lukas luke manuel marc marco margaret maria marie mario mark marta martin mary matt matthew max megan melissa michael
  michelle miguel mike mohamed mohammed monica muhammad natalie nathan nicholas nick nicolas nicole noah oliver olivia
  omar pablo patricia patrick paul paula pedro peter philip pierre piotr priya rachel rafael rahul raj raul rebecca
  ricardo richard rob robert roberto rosa ruth ryan sam samantha samuel sandra sara sarah scott sean sebastian sergio
  sharon simon sofia sophia sophie stefan stephanie stephen steve steven susan teresa thomas tim timothy tom tony tyler
  valentina victor victoria wei william zoe`;
